import { useState } from 'react';
import { View } from 'react-native';
import { Checkbox } from '@/components/Checkbox';
import { Choices } from '@/components/Choices';
import { Sheet } from '@/components/Sheet';
import { space } from '@/config/theme';
import { useAbout } from '../accounts/about';
import { accounts, useAccount } from '../accounts/accounts';
import { AudioFilePanel } from '../export/AudioFilePanel';
import { useVideo, type Video } from '../export/useVideo';
import { VideoPanel, VideoStatus } from '../export/VideoPanel';
import { RemixLinkPanel } from '../links/RemixLinkPanel';
import { useRecordingLink } from '../links/remixLinks';
import type { Recording } from '../recordings/recordings';
import { textToShare } from '../recordings/takeCredit';
import { HostedShare } from './HostedShare';
import { MastodonShare } from './MastodonShare';
import { allShares, type ShareTarget } from './shares';

const WAYS = [
  { value: 'video', label: 'Video' },
  { value: 'link', label: 'Link' },
  { value: 'more', label: 'More' },
] as const;

const MORE_WAYS = [
  { value: 'file', label: 'Audio file' },
  { value: 'listenLink', label: 'Listen link' },
  { value: 'mastodon', label: 'Mastodon' },
] as const;

type MoreWay = (typeof MORE_WAYS)[number]['value'];

interface PanelProps {
  recording: Recording;
  video: Video;
  /** Goes to the share sheet with a file. */
  text: string;
}

/** One that is being sent or has failed is what the user has come back for. */
const unfinishedWay = (recordingId: string) =>
  allShares().find(
    (share) =>
      share.recordingId === recordingId &&
      share.target === 'social' &&
      ['uploading', 'unknown', 'failed'].includes(share.upload.status),
  )?.destination as MoreWay | undefined;

function MastodonPanel({
  recording,
  video,
  onShareLink,
}: Omit<PanelProps, 'text'> & { onShareLink?: () => void }) {
  const [withVideo, setWithVideo] = useState(false);
  const { signedIn } = useAccount('social');
  const { state } = video;
  const wanted = withVideo && state.status !== 'unsupported';
  return (
    <>
      {signedIn && state.status !== 'unsupported' && (
        <Checkbox label="Post the video, not just the sound" checked={withVideo} onChange={setWithVideo} />
      )}
      {wanted && state.status !== 'ready' ? (
        <VideoStatus video={video} />
      ) : (
        <MastodonShare
          recording={recording}
          video={wanted && state.status === 'ready' ? state.file : undefined}
          onShareLink={onShareLink}
        />
      )}
    </>
  );
}

function MorePanel({ recording, video, text }: PanelProps) {
  const [way, setWay] = useState<MoreWay>(
    () => unfinishedWay(recording.id) ?? (accounts.get('social') ? 'mastodon' : 'file'),
  );
  const hasLinks = useAbout().about?.accounts !== false;
  const choices = MORE_WAYS.filter(({ value }) => hasLinks || value !== 'listenLink');
  return (
    <>
      <Choices label="More ways to share" choices={choices} value={way} onChange={setWay} />
      {way === 'file' && <AudioFilePanel recording={recording} text={text} />}
      {way === 'listenLink' && <HostedShare recording={recording} target="social" />}
      {way === 'mastodon' && (
        <MastodonPanel
          recording={recording}
          video={video}
          onShareLink={hasLinks ? () => setWay('listenLink') : undefined}
        />
      )}
    </>
  );
}

function SocialShare({ recording }: { recording: Recording }) {
  const [way, setWay] = useState<(typeof WAYS)[number]['value']>(() =>
    unfinishedWay(recording.id) ? 'more' : 'video',
  );
  // A sheet that shrank would pull its tabs from under the finger.
  const [videoHeight, setVideoHeight] = useState(0);
  const video = useVideo(recording);
  const link = useRecordingLink(recording).data?.url;
  const text = textToShare(recording.title, link);
  return (
    <>
      <Choices label="How to share" choices={WAYS} value={way} onChange={setWay} />
      <View
        onLayout={({ nativeEvent }) => way === 'video' && setVideoHeight(nativeEvent.layout.height)}
        style={{ gap: space.md, minHeight: way === 'video' ? 0 : videoHeight }}
      >
        {way === 'video' && <VideoPanel recording={recording} video={video} text={text} />}
        {way === 'link' && <RemixLinkPanel recording={recording} />}
        {way === 'more' && <MorePanel recording={recording} video={video} text={text} />}
      </View>
    </>
  );
}

interface Props {
  recording: Recording;
  /** `social` is Share, and `audioService` is Upload. */
  target: ShareTarget;
  onClose: () => void;
}

export function ShareSheet({ recording, target, onClose }: Props) {
  return (
    <Sheet title={`${target === 'social' ? 'Share' : 'Upload'} “${recording.title}”`} onClose={onClose}>
      {target === 'social' ? (
        <SocialShare recording={recording} />
      ) : (
        <HostedShare recording={recording} target={target} />
      )}
    </Sheet>
  );
}
