import { reloadAppAsync } from 'expo';
import { type ComponentType, type ReactNode, useEffect } from 'react';
import { create } from 'zustand';
import { NotLoaded } from '../components/kit/Loaded';
import { Page } from '../components/kit/Page';
import type * as Deferred from '../screens/deferred';

type Screens = typeof Deferred;

const useChunk = create<{ screens?: Screens; error: Error | null }>(() => ({ error: null }));

export function loadDeferredScreens(): void {
  if (useChunk.getState().screens) return;
  import('../screens/deferred').then(
    (screens) => useChunk.setState({ screens, error: null }),
    (error: Error) => useChunk.setState({ error }),
  );
}

/** A screen whose code loads after the first one. Another try reloads, since an upgrade may have replaced the file. */
export function deferredScreen<Name extends keyof Screens>(name: Name): Screens[Name] {
  function DeferredScreen(props: object): ReactNode {
    const { screens, error } = useChunk();
    useEffect(loadDeferredScreens, []);
    const Screen = screens?.[name] as ComponentType | undefined;
    if (Screen) return <Screen {...props} />;
    return (
      <Page title="" noRefresh>
        <NotLoaded query={{ data: undefined, error, refetch: () => reloadAppAsync() }} />
      </Page>
    );
  }
  return DeferredScreen as Screens[Name];
}
