import type { reminder as english } from '../en/reminder';
import type { Japanese } from '../japanese';

export const reminder: Japanese<typeof english> = {
  title: '毎日のお知らせ',
  subtitle: '目標を達成した日は とどきません',
  time: 'お知らせの時刻',
  failures: {
    permissionDenied: '通知が 許可されて いないため、\nお知らせは オフです。',
    schedulingFailed: 'お知らせを 設定できませんでした。オンに しなおしてください。',
  },
  openSystemSettings: '端末の設定を ひらく',
  notification: {
    title: 'きょうの歌の時間です',
    body: 'レッスンをひとつ、いかがですか。',
  },
};
