import Clapperboard from 'lucide-react-native/icons/clapperboard';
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
import { ButtonRow } from '@/components/ButtonRow';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { showNotice } from '@/components/notices';
import { useSecondTapGuard } from '@/components/overlays/secondTaps';
import { TextField } from '@/components/TextField';
import { clamp } from '@/config/clamp';
import { colors, space } from '@/config/theme';
import { useTitleField } from '../../remix/saved/useTitleField';
import { OpenAsRemixButton } from '../OpenAsRemixButton';
import { rewindPlayback } from '../playback';
import { PlayButton } from '../PlayButton';
import { deleteRecording } from '../recordingActions';
import { recordings, type Recording } from '../recordings';
import { PlayTime } from '../shape/PlayTime';
import { useShape } from '../shape/useShape';
import { Sleeve } from './Sleeve';
import { Trimmer } from './Trimmer';

/** The picture and the waveform share the height that the rest of the page leaves, within these. */
const SHARED_HEIGHT = { min: 150, max: 420 };
const HEIGHT_OF_THE_REST = 530;
const PICTURE_SHARE = 0.66;

interface Props {
  recording: Recording;
  onSaved: () => void;
  /** It has been saved too. */
  onShare: () => void;
  onOpenedAsRemix: () => void;
  onDiscarded: () => void;
}

/** However Review is left, the recording stays: only Discard deletes it. */
function keep(id: string): void {
  const recording = recordings.get(id);
  if (recording?.status !== 'unsaved') return;
  void recordings.change(id, { status: 'saved' });
  showNotice(`“${recording.title}” is kept in My Remixes.`);
}

export function Review({ recording, onSaved, onShare, onOpenedAsRemix, onDiscarded }: Props) {
  const { id } = recording;
  const [givenTitle] = useState(recording.title);
  const [isNew] = useState(recording.status === 'unsaved');
  const shape = useShape(recording);
  const { title, field } = useTitleField(givenTitle);
  const [asking, setAsking] = useState(false);
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const room = clamp(height - top - bottom - HEIGHT_OF_THE_REST, SHARED_HEIGHT.min, SHARED_HEIGHT.max);
  const pictureSize = Math.round(room * PICTURE_SHARE);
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

  function saveAnd(next: () => void) {
    if (title === undefined) return;
    Keyboard.dismiss();
    rewindPlayback();
    void recordings.change(id, { status: 'saved' });
    next();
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
        <Sleeve recording={recording} size={pictureSize} />
        <Trimmer recording={recording} shape={shape} height={Math.round(room - pictureSize)} />
        <View style={styles.controls}>
          <PlayButton recording={recording} named={false} style={styles.play} />
          <View style={styles.time}>
            <PlayTime recording={recording} />
          </View>
          <Button
            label="Fade out"
            lit={recording.fadeOut ?? false}
            litColor={colors.text}
            onPress={() => void recordings.change(id, { fadeOut: !recording.fadeOut })}
          />
        </View>
        <TextField {...field} onSubmitEditing={() => saveAnd(onSaved)} />
        {shape?.performance && (
          <ButtonRow>
            <OpenAsRemixButton
              recording={recording}
              onOpened={() => {
                void recordings.change(id, { status: 'saved' });
                onOpenedAsRemix();
              }}
            />
          </ButtonRow>
        )}
      </ScrollView>
      <View style={styles.buttons}>
        {isNew && (
          <Button
            iconOnly
            icon={Trash2}
            label="Discard"
            onPress={() => setAsking(true)}
            style={styles.button}
          />
        )}
        <Button
          label="Save"
          disabled={title === undefined}
          onPress={() => saveAnd(onSaved)}
          style={[styles.button, styles.save]}
        />
        <Button
          kind="primary"
          icon={Clapperboard}
          label="Share video"
          disabled={title === undefined}
          onPress={() => saveAnd(onShare)}
          style={[styles.button, styles.mainButton]}
        />
      </View>
      {asking && (
        <ConfirmDialog
          title="Discard this recording?"
          message="It will be gone for good. Your remix stays as it is."
          confirmLabel="Discard recording"
          onConfirm={discard}
          onCancel={() => setAsking(false)}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  review: { flex: 1 },
  content: { padding: space.lg, paddingVertical: 0, gap: space.md },
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  play: { width: 72 },
  time: { flex: 1 },
  buttons: { flexDirection: 'row', gap: space.sm, padding: space.lg, paddingTop: space.sm },
  button: { minHeight: 52, minWidth: 52 },
  save: { flex: 1 },
  mainButton: { flex: 2.4 },
});
