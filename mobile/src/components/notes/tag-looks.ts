import type { NoteTag } from '@atamakin/models';
import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Star from 'lucide-react-native/icons/star';
import type { Tone } from '@/configs/theme';

export const TAG_LOOKS: Record<NoteTag, { icon: LucideIcon; tone: Tone }> = {
  strong: { icon: Star, tone: 'correct' },
  weak: { icon: Flag, tone: 'amber' },
};
