import { showNoticeToast } from './noticeToast';
import type { NoticeDisplay, NoticeTarget } from './types';

export function openNoticeDisplay(onTap: (target: NoticeTarget) => void): NoticeDisplay {
  return { show: async (notice) => showNoticeToast(notice.text, () => onTap(notice)), close() {} };
}

export async function devicePushToken(): Promise<string | null> {
  return null;
}
