import { cursorField, listOf, type Notice, noticeShape } from '@attendance/core/contract';
import { z } from 'zod';
import { type Feature, noContent } from '../../http/api';
import { pageOf, readCursor } from '../../http/paging';
import { type NoticeRow, selectNotices } from './noticeRows';
import { wordNotice } from './wording';

const PAGE_SIZE = 50;
const cursorKey = z.tuple([z.string().regex(/^\d{1,18}$/)]);

function toNotice(row: NoticeRow): Notice {
  const { id, kind, teamId, eventId, memberIds, silent, read, createdAt } = row;
  return {
    id,
    kind,
    text: wordNotice(row, row.language),
    teamId,
    eventId,
    memberIds,
    silent,
    read,
    createdAt,
  };
}

export const noticeRoutes: Feature = (api, { db }) => {
  api.get(
    '/me/notices',
    {
      schema: {
        summary: 'My notices, newest first',
        querystring: z.object({ cursor: cursorField.optional() }),
        response: { 200: listOf(noticeShape) },
      },
    },
    async ({ caller, query }) => {
      const after = readCursor(cursorKey, query.cursor);
      const mine = selectNotices(db).where('notices.userId', '=', caller.userId);
      const rows = await (after ? mine.where('notices.seq', '<', after[0]) : mine)
        .orderBy('notices.seq', 'desc')
        .limit(PAGE_SIZE + 1)
        .execute();
      const page = pageOf(rows, PAGE_SIZE, (row) => [row.seq]);
      return { ...page, items: page.items.map(toNotice) };
    },
  );

  api.post(
    '/me/notices/read',
    { schema: { summary: 'Mark all my notices read', response: noContent } },
    async ({ caller }) => {
      await db
        .updateTable('notices')
        .set({ read: true })
        .where('userId', '=', caller.userId)
        .where('read', '=', false)
        .execute();
    },
  );
};
