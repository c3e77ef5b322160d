import type { ReactElement, ReactNode } from 'react';
import { Text as Span, View } from 'react-native';
import Markdown, {
  type ASTNode,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';
import { openLink } from '@/components/ui/open-link';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { markdownParser } from './markdown-parser';
import { TextWithMoves } from './TextWithMoves';

const HTTPS = /^https:\/\//i;

/** Japanese fills its lines more densely, and needs more room between them. */
function Line({ children }: { children: ReactNode }): ReactElement {
  const leading = useLanguage() === 'ja' ? 'leading-[29px]' : 'leading-[26px]';
  return <Text className={leading}>{children}</Text>;
}

function block(className: string): RenderFunction {
  return function renderBlock(node, children) {
    return (
      <View key={node.key} className={className}>
        {children}
      </View>
    );
  };
}

function span(className: string): RenderFunction {
  return function renderSpan(node, children) {
    return (
      <Span key={node.key} className={className}>
        {node.content || children}
      </Span>
    );
  };
}

function renderTextGroup({ key }: ASTNode, children: ReactNode, [parent]: ASTNode[]): ReactElement {
  if (parent.type.startsWith('heading')) {
    const isMajor = parent.type === 'heading1' || parent.type === 'heading2';
    return (
      <Text key={key} role="heading" variant={isMajor ? 'section' : 'button'} color="heading">
        {children}
      </Text>
    );
  }
  if (parent.type === 'th' || parent.type === 'td') {
    return (
      <Text key={key} variant={parent.type === 'th' ? 'label' : 'small'}>
        {children}
      </Text>
    );
  }
  return <Line key={key}>{children}</Line>;
}

function renderListItem(node: ASTNode, children: ReactNode, [list]: ASTNode[]): ReactElement {
  const number = (list.attributes.start ?? 1) + node.index;
  const isBullet = list.type === 'bullet_list';
  return (
    <View key={node.key} className="flex-row gap-2">
      <View aria-hidden={isBullet} className={isBullet ? 'min-w-2' : 'min-w-4'}>
        <Line>
          <Span className="font-bold text-primary">{isBullet ? '•' : `${number}.`}</Span>
        </Line>
      </View>
      <View className="flex-1 gap-2">{children}</View>
    </View>
  );
}

/** Any other kind of link could start another app, so it is left as words. */
function renderLink({ key, attributes: { href } }: ASTNode, children: ReactNode): ReactElement {
  if (!HTTPS.test(href)) return <Span key={key}>{children}</Span>;
  return (
    <Span key={key} role="link" className="text-info underline" onPress={() => openLink(href)}>
      {children}
    </Span>
  );
}

function renderCode({ key, content }: ASTNode): ReactElement {
  return (
    <View key={key} className="rounded-badge bg-well p-3">
      <Text variant="small">{content.trimEnd()}</Text>
    </View>
  );
}

const majorHeading = block('mt-4 border-l-4 border-primary pl-3');
const minorHeading = block('mt-2');
const cell = block('flex-1 px-3 py-2');

const RULES: RenderRules = {
  body: block('gap-4'),
  paragraph: block('self-stretch'),
  heading1: majorHeading,
  heading2: majorHeading,
  heading3: minorHeading,
  heading4: minorHeading,
  heading5: minorHeading,
  heading6: minorHeading,
  blockquote: block('gap-2 rounded-card bg-primary-tint p-4'),
  hr: block('my-2 h-px bg-line'),
  bullet_list: block('gap-2'),
  ordered_list: block('gap-2'),
  list_item: renderListItem,
  table: block('overflow-hidden rounded-row border border-line'),
  thead: block('bg-well'),
  tr: block('-mt-px flex-row border-t border-line'),
  th: cell,
  td: cell,
  code_block: renderCode,
  fence: renderCode,
  textgroup: renderTextGroup,
  text: ({ key, content }) => <TextWithMoves key={key} text={content} />,
  strong: span('font-bold'),
  em: span('italic'),
  s: span('line-through'),
  code_inline: span('bg-well font-semibold'),
  link: renderLink,
};

/** The text of a column between two diagrams. */
export function Prose({ markdown }: { markdown: string }): ReactElement {
  return (
    <Markdown markdownit={markdownParser} rules={RULES}>
      {markdown}
    </Markdown>
  );
}
