import type { ReactNode } from 'react';
import { Page } from '../components/kit/Page';
import { SaveBar, type SaveBarProps } from './SaveBar';
import { useLeaveGuard } from './useLeaveGuard';

type FormPageProps<Values> = SaveBarProps<Values> & {
  title: string;
  children: ReactNode;
};

export function FormPage<Values>({ title, children, ...saveBar }: FormPageProps<Values>): ReactNode {
  useLeaveGuard(saveBar.form);
  return (
    <Page title={title} noRefresh footer={<SaveBar {...saveBar} />}>
      {children}
    </Page>
  );
}
