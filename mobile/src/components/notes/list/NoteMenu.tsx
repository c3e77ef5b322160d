import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '@/components/ui/IconDisc';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Tone } from '@/configs/theme';
import type { NoteCommand } from './commands';

const LOOKS: Record<NoteCommand, { icon: LucideIcon; tone: Tone }> = {
  rename: { icon: Pencil, tone: 'violet' },
  moveUp: { icon: ArrowUp, tone: 'neutral' },
  moveDown: { icon: ArrowDown, tone: 'neutral' },
  delete: { icon: Trash, tone: 'wrong' },
};

interface Props {
  name: string;
  commands: NoteCommand[];
  onCommand: (command: NoteCommand) => void;
  onClose: () => void;
}

export function NoteMenu({ name, commands, onCommand, onClose }: Props): ReactElement {
  const { t } = useTranslation();

  function choose(command: NoteCommand): void {
    onClose();
    onCommand(command);
  }

  return (
    <Sheet title={name} onClose={onClose}>
      {commands.map((command) => (
        <Touchable
          key={command}
          onPress={() => choose(command)}
          className="min-h-12 flex-row items-center gap-3"
        >
          <IconDisc {...LOOKS[command]} size={40} />
          <Text variant="row" color={command === 'delete' ? 'wrong' : 'ink'} className="flex-1">
            {t(`notes.list.actions.${command}`)}
          </Text>
        </Touchable>
      ))}
    </Sheet>
  );
}
