import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { v4 as uuid } from 'uuid';
import { createStore, useStore } from 'zustand';
import type { ExportPlatform } from '../Exporter';
import { bridgeTo } from './bridge';
import EncoderPage from './EncoderPage';

/** Each job has a web view of its own, which exists only while it runs. */
export function createWebViews(): Pick<ExportPlatform, 'start' | 'Host'> {
  const pages = createStore<ReactElement[]>(() => []);
  return {
    start(job, port) {
      const key = uuid();
      const done = new Promise<void>((resolve, reject) => {
        // Left alone, Expo would reload the page, and the job would begin again in the middle of its file.
        const onKilled = () => reject(new Error('The phone ran out of memory. Close some other apps.'));
        const page = (
          <EncoderPage
            key={key}
            job={job}
            {...bridgeTo(port)}
            onEnd={async (failure) => (failure === null ? resolve() : reject(new Error(failure)))}
            dom={{ onContentProcessDidTerminate: onKilled, onRenderProcessGone: onKilled }}
          />
        );
        pages.setState((others) => [...others, page], true);
      });
      return { done, stop: () => pages.setState((all) => all.filter((page) => page.key !== key), true) };
    },
    Host: function Host() {
      return (
        <View aria-hidden style={styles.host}>
          {useStore(pages)}
        </View>
      );
    },
  };
}

// On the screen, though too small to see: the system slows a web view that is hidden.
const styles = StyleSheet.create({
  host: { position: 'absolute', width: 1, height: 1, pointerEvents: 'none' },
});
