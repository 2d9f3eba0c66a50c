import Check from 'lucide-react-native/icons/check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { showNotice } from '@/components/notices';
import { TextField } from '@/components/TextField';
import { space } from '@/config/theme';
import { useTitleField } from '../remix/saved/useTitleField';
import { pausePlayback } from './playback';
import { PlayKey } from './PlayKey';
import { deleteRecording } from './recordingActions';
import { recordings, type Recording } from './recordings';
import { TakeScrubber } from './TakeScrubber';

const WAVEFORM_SHARE_OF_WINDOW = 0.24;

interface Props {
  recording: Recording;
  onSaved: () => void;
  onDiscarded: () => void;
}

/** However Review is left, the take stays: only Discard deletes it. */
function keepOnLeaving(id: string): void {
  pausePlayback();
  const recording = recordings.get(id);
  if (recording?.status !== 'unsaved') return;
  void recordings.change(id, { status: 'saved' });
  showNotice(`“${recording.title}” is kept in My Remixes.`);
}

export function TakeReview({ recording, onSaved, onDiscarded }: Props) {
  const { id } = recording;
  const { title, field } = useTitleField(recording.title);
  const [asking, setAsking] = useState(false);
  const { height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();

  useEffect(() => () => keepOnLeaving(id), [id]);
  // Stored as it is typed, so that the title too outlives a closed window.
  useEffect(() => {
    if (title !== undefined && title !== recordings.get(id)?.title) void recordings.change(id, { title });
  }, [id, title]);

  function save() {
    if (title === undefined) return;
    void recordings.change(id, { status: 'saved' });
    onSaved();
  }

  async function discard() {
    setAsking(false);
    await deleteRecording(recording);
    onDiscarded();
  }

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.review}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <TakeScrubber recording={recording} height={Math.round(height * WAVEFORM_SHARE_OF_WINDOW)} />
        <PlayKey recording={recording} named={false} style={styles.play} />
        <TextField {...field} onSubmitEditing={save} />
      </ScrollView>
      <View style={styles.keys}>
        <Button icon={Trash2} label="Discard" onPress={() => setAsking(true)} style={styles.key} />
        <Button
          kind="primary"
          icon={Check}
          label="Save"
          disabled={title === undefined}
          onPress={save}
          style={[styles.key, styles.mainKey]}
        />
      </View>
      {asking && (
        <ConfirmDialog
          title="Discard this take?"
          message="The recording will be gone for good. Your remix stays as it is."
          confirmLabel="Discard take"
          onConfirm={discard}
          onCancel={() => setAsking(false)}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  review: { flex: 1 },
  content: { padding: space.lg, paddingTop: space.sm, gap: space.lg },
  play: { alignSelf: 'center', width: 96, height: 60 },
  keys: { flexDirection: 'row', gap: space.sm, padding: space.lg, paddingTop: space.sm },
  key: { minHeight: 52 },
  mainKey: { flex: 1 },
});
