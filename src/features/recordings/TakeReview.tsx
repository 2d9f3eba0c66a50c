import Check from 'lucide-react-native/icons/check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useRef, useState, type ComponentRef } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { showNotice } from '@/components/notices';
import { useSecondTapGuard } from '@/components/overlays/secondTaps';
import { TextField } from '@/components/TextField';
import { clamp } from '@/config/clamp';
import { space } from '@/config/theme';
import { useTitleField } from '../remix/saved/useTitleField';
import { rewindPlayback } from './playback';
import { PlayButton } from './PlayButton';
import { deleteRecording } from './recordingActions';
import { recordings, type Recording } from './recordings';
import { TakeScrubber } from './TakeScrubber';
import { TakeSources } from './TakeSources';

/** The waveform takes the height that the rest of the page leaves, within these. */
const WAVEFORM_HEIGHT = { min: 120, max: 300 };
const HEIGHT_OF_THE_REST = 480;

interface Props {
  recording: Recording;
  onSaved: () => void;
  onDiscarded: () => void;
}

/** However Review is left, the take stays: only Discard deletes it. */
function keep(id: string): void {
  const recording = recordings.get(id);
  if (recording?.status !== 'unsaved') return;
  void recordings.change(id, { status: 'saved' });
  showNotice(`“${recording.title}” is kept in My Remixes.`);
}

export function TakeReview({ recording, onSaved, onDiscarded }: Props) {
  const { id } = recording;
  const [givenTitle] = useState(recording.title);
  const { title, field } = useTitleField(givenTitle);
  const [asking, setAsking] = useState(false);
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const waveformHeight = clamp(
    height - top - bottom - HEIGHT_OF_THE_REST,
    WAVEFORM_HEIGHT.min,
    WAVEFORM_HEIGHT.max,
  );
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);

  const discarded = useRef(false);
  useSecondTapGuard();

  useEffect(
    () => () => {
      rewindPlayback();
      if (!discarded.current) keep(id);
    },
    [id],
  );
  // Stored as it is typed, so that the title too outlives a closed window. Erased, it is not left as its first letter.
  const typed = field.value.trim() === '' ? givenTitle : title;
  useEffect(() => {
    if (typed !== undefined && typed !== recordings.get(id)?.title)
      void recordings.change(id, { title: typed });
  }, [id, typed]);

  function save() {
    if (title === undefined) return;
    void recordings.change(id, { status: 'saved' });
    onSaved();
  }

  function discard() {
    discarded.current = true;
    onDiscarded();
    void deleteRecording(recording);
  }

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.review}>
      <ScrollView
        ref={scroller}
        // The keyboard has taken the lower half, where the title was.
        onLayout={() => Keyboard.isVisible() && scroller.current?.scrollToEnd()}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <TakeSources recording={recording} />
        <TakeScrubber recording={recording} height={waveformHeight} />
        <PlayButton recording={recording} named={false} style={styles.play} />
        <TextField {...field} onSubmitEditing={save} />
      </ScrollView>
      <View style={styles.buttons}>
        <Button icon={Trash2} label="Discard" onPress={() => setAsking(true)} style={styles.button} />
        <Button
          kind="primary"
          icon={Check}
          label="Save"
          disabled={title === undefined}
          onPress={save}
          style={[styles.button, styles.mainButton]}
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
  buttons: { flexDirection: 'row', gap: space.sm, padding: space.lg, paddingTop: space.sm },
  button: { minHeight: 52 },
  mainButton: { flex: 1 },
});
