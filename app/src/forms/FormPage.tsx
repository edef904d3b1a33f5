import type { ReactNode } from 'react';
import { Page } from '../components/kit/Page';
import { SaveBar, type SaveBarProps } from './SaveBar';
import { useLeaveGuard } from './useLeaveGuard';

type FormPageProps<Values> = SaveBarProps<Values> & {
  title: string;
  actions?: ReactNode;
  children: ReactNode;
};

export function FormPage<Values>({ title, actions, children, ...saveBar }: FormPageProps<Values>): ReactNode {
  useLeaveGuard(saveBar.form);
  return (
    <Page title={title} actions={actions} noRefresh footer={<SaveBar {...saveBar} />}>
      {children}
    </Page>
  );
}
