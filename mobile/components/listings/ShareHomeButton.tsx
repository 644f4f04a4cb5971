import { setStringAsync } from 'expo-clipboard';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Share } from 'react-native';
import { publicPagePath, type HomeDetail } from '#domain/listings/api';
import { homeLabel } from '#domain/listings/home';
import { formatPounds } from '#domain/money';
import { HomeRow } from '@/components/homes/HomeRow';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Notice, PrivacyNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { homeWords } from '@/constants/homeWords';
import { shareWords } from '@/constants/listingWords';
import { absoluteUrl } from '@/services/api';
import { sharePhoto } from '@/services/listings/sharePhoto';

interface Props {
  home: HomeDetail;
  /** The photo that is showing. */
  photoIndex?: number;
}

/** For a header. A home that has no public page has no button. */
export function ShareHomeButton(props: Props): ReactNode {
  const [open, setOpen] = useState(false);
  if (props.home.status !== 'live' || props.home.privateSearchId) return null;
  return (
    <>
      <IconButton icon="share" variant="onNavy" label={shareWords.share} onPress={() => setOpen(true)} />
      {open && <ShareSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

/** Browsers reject when their share sheet is dismissed. */
const unlessDismissed =
  (otherwise: () => unknown) =>
  (error: Error): unknown =>
    error.name !== 'AbortError' && otherwise();

function ShareSheet({ home, photoIndex = 0, onClose }: Props & { onClose: () => void }): ReactElement {
  const [outcome, setOutcome] = useState<{ tone: 'good' | 'error'; message: string }>();
  const link = absoluteUrl(publicPagePath(home.id));
  const photos = home.photos.slice(photoIndex);

  async function copy(): Promise<void> {
    const copied = await setStringAsync(link).catch(() => false);
    setOutcome(
      copied
        ? { tone: 'good', message: shareWords.copied }
        : { tone: 'error', message: shareWords.copyFailed(link) },
    );
  }
  const message = `${homeLabel(home)}, ${formatPounds(home.rentPcm)} ${homeWords.perMonth}\n${link}`;
  const sendLink = (): unknown => Share.share({ message }).catch(unlessDismissed(copy));
  const sendPhoto = (): unknown =>
    sharePhoto(photos[0].url, 'home.jpg').catch(
      unlessDismissed(() => setOutcome({ tone: 'error', message: shareWords.photoFailed })),
    );

  return (
    <Sheet title={shareWords.title} onClose={onClose}>
      <HomeRow home={{ ...home, photos }} />
      <Column gap="none">
        <ListRow divided icon="share" title={shareWords.link} onPress={sendLink} />
        {photos.length > 0 && <ListRow divided icon="image" title={shareWords.photo} onPress={sendPhoto} />}
        <ListRow divided icon="link" title={shareWords.copy} onPress={() => void copy()} />
      </Column>
      {outcome && <Notice {...outcome} />}
      <PrivacyNotice message={shareWords.privacy} />
    </Sheet>
  );
}
