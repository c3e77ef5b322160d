import { splitColumnBody } from '@atamakin/models';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Figure } from './Figure';
import { Prose } from './Prose';

export const ColumnBody = memo(function ColumnBody({ body }: { body: string }): ReactElement {
  const parts = splitColumnBody(body);
  const diagrams = parts.filter((part) => part.kind === 'diagram');
  return (
    <View className="gap-5">
      {parts.map((part, index) =>
        part.kind === 'text' ? (
          <Prose key={index} markdown={part.markdown} />
        ) : (
          <Figure key={index} diagram={part} number={diagrams.indexOf(part) + 1} />
        ),
      )}
    </View>
  );
});
