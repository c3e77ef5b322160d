import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useAttempts } from '@/hooks/useAttempts';
import { useNotes } from '@/hooks/useNotes';
import { AddToNoteDialog } from './AddToNoteDialog';

interface Props {
  problemId: string;
  className?: string;
}

/** The tag starts as strong when the latest attempt was correct, and as weak otherwise. */
export function AddToNoteButton({ problemId, className }: Props): ReactElement {
  const { t } = useTranslation();
  const isNoted = useNotes().isNoted(problemId);
  const latest = useAttempts().ofProblem(problemId).at(-1);
  const [adding, setAdding] = useState(false);
  return (
    <>
      <Button
        label={t('notes.add.title')}
        icon={isNoted ? BookmarkCheck : BookmarkPlus}
        variant="light"
        size="compact"
        onPress={() => setAdding(true)}
        className={className}
      />
      {adding && (
        <AddToNoteDialog
          problemId={problemId}
          suggestedTag={latest?.result === 'correct' ? 'strong' : 'weak'}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
