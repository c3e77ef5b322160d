import type { Translated } from '../translated';

export const en = {
  title: 'Subscription',
  plan: 'Atamakin Premium',
  period: 'Monthly plan',
  price: '{{price}} a month',
  benefits: {
    tsume_one: '{{count, number}} tsume problem',
    tsume_other: '{{count, number}} tsume problems',
    tesuji_one: '{{count, number}} tesuji problem',
    tesuji_other: '{{count, number}} tesuji problems',
    columns_one: '{{count, number}} column',
    columns_other: 'All {{count, number}} columns',
    drills: 'Unlimited Time attack and Flash',
  },
  subscribe: 'Subscribe',
  restore: 'Restore',
  renewal:
    'The plan renews every month and is charged to your store account until you cancel. Cancel in the store at least 24 hours before the next renewal.',
  terms: 'Terms',
  privacy: 'Privacy',
  active: 'Your subscription is active',
  priceFailed: "Couldn't get the price from the store",
  outcomes: {
    unavailable: 'Subscriptions are not available yet',
    subscribed: 'Everything is unlocked. Thank you!',
    cancelled: 'The purchase was cancelled. You were not charged.',
    failed: "The store couldn't complete that. Please try again.",
    none: 'No active subscription found',
    waiting: "Your purchase is safe. It will unlock as soon as you're back online.",
    proofRefused: "This purchase couldn't be verified.",
    proofInUse: 'This purchase belongs to another Atamakin account.',
  },
};

export const ja: Translated<typeof en> = {
  title: 'サブスクリプション',
  plan: 'Atamakin プレミアム',
  period: '月額プラン',
  price: '月額 {{price}}',
  benefits: {
    tsume_other: '詰将棋 {{count, number}}問',
    tesuji_other: '手筋 {{count, number}}問',
    columns_other: 'コラム 全{{count, number}}本',
    drills: 'タイムアタックとフラッシュ',
  },
  subscribe: '購読する',
  restore: '購入を復元',
  renewal:
    '解約するまで毎月自動で更新され、ストアのアカウントに請求されます。解約は、次回更新の24時間前までにストアで行ってください。',
  terms: '利用規約',
  privacy: 'プライバシーポリシー',
  active: '購読中です',
  priceFailed: 'ストアから価格を取得できませんでした',
  outcomes: {
    unavailable: 'サブスクリプションはまだご利用いただけません',
    subscribed: 'すべて解放されました。ありがとうございます！',
    cancelled: '購入をキャンセルしました。請求はありません。',
    failed: 'ストアで処理を完了できませんでした。もう一度お試しください。',
    none: '有効なサブスクリプションが見つかりません',
    waiting: '購入は完了しています。オンラインに戻りしだい反映されます。',
    proofRefused: 'この購入を確認できませんでした。',
    proofInUse: 'この購入は別のアカウントで使われています。',
  },
};
