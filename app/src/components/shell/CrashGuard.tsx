import { t } from 'i18next';
import { Component, type ReactNode } from 'react';
import { closeAllSheets } from '../../stores/sheets';
import { ActionButton } from '../kit/ActionButton';
import { EmptyState } from '../kit/EmptyState';
import { Column } from '../kit/Layout';

export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  private readonly recover = (): void => {
    closeAllSheets();
    this.setState({ crashed: false });
  };

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Column grow style={{ justifyContent: 'center' }}>
        <EmptyState icon="alert-circle-outline" title={t('common.crashTitle')} text={t('common.crashText')}>
          <ActionButton label={t('common.retry')} onPress={this.recover} />
        </EmptyState>
      </Column>
    );
  }
}
