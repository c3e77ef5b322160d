import type { Translated } from '../translated';

export const en = {
  title: 'Sync',
  upToDate: 'Everything is uploaded',
  waiting_one: '{{count}} change waiting to upload',
  waiting_other: '{{count}} changes waiting to upload',
  refused_one: "{{count}} change couldn't be uploaded",
  refused_other: "{{count}} changes couldn't be uploaded",
  keptHere: 'Safe on this phone',
  syncNow: 'Sync now',
  failed: "Couldn't reach the server. We'll keep trying.",
  discard: 'Discard',
  discardTitle: 'Discard this change?',
  discardMessage: 'It is only on this phone, so it cannot be brought back.',
  kinds: { attempts: 'An answer', sessions: 'A drill result', noteItems: 'A note item' },
  reasons: {
    invalid: "The server couldn't read it.",
    notYours: 'It belongs to another account.',
    unknownContent: 'Its problem or collection no longer exists.',
    unknownParent: "Its note or drill isn't on the server.",
    tooManyNotes: 'You have too many notes. Delete one, then retry.',
    noteFull: 'Its note is full. Remove an item, then retry.',
  },
};

export const ja: Translated<typeof en> = {
  title: '同期',
  upToDate: 'すべて送信済みです',
  waiting_other: '{{count}}件が送信待ちです',
  refused_other: '{{count}}件を送信できませんでした',
  keptHere: '端末には保存されています',
  syncNow: '今すぐ同期',
  failed: 'サーバーに接続できませんでした。自動で再試行します。',
  discard: '破棄',
  discardTitle: 'この変更を破棄しますか？',
  discardMessage: 'この端末にしかないため、元に戻せません。',
  kinds: { attempts: '解答の記録', sessions: '成績の記録', noteItems: 'ノートの項目' },
  reasons: {
    invalid: 'サーバーが内容を読み取れませんでした。',
    notYours: '別のアカウントの記録です。',
    unknownContent: '対象の問題または問題集がなくなっています。',
    unknownParent: '対象のノートまたは成績がサーバーにありません。',
    tooManyNotes: 'ノートが多すぎます。1冊削除してから再試行してください。',
    noteFull: 'ノートがいっぱいです。項目を減らしてから再試行してください。',
  },
};
