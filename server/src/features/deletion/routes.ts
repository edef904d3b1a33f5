import { deletionPreviewShape } from '@attendance/core/contract';
import { transact } from '../../db/transact';
import { type Feature, noContent } from '../../http/api';
import { deleteAccount, previewDeletion } from './deleteAccount';

export const deletionRoutes: Feature = (api, context) => {
  api.get(
    '/me/deletion',
    {
      schema: {
        summary: 'What stands in the way of deleting my account, and who goes with it',
        response: { 200: deletionPreviewShape },
      },
    },
    ({ caller }) => previewDeletion(context.db, caller.userId),
  );

  api.delete('/me', { schema: { summary: 'Delete my account', response: noContent } }, ({ caller }) =>
    transact(context, (write) => deleteAccount(write, caller.userId)),
  );
};
