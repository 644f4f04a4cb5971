import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Photo } from '#domain/listings/photos';
import { announceFailure } from '@/components/ui/toasts';
import { photoWords } from '@/constants/photoWords';
import { messageOf, requireOnline } from '@/services/api';
import { CallError } from '@/services/api/CallError';
import { choosePhotos, sendPhoto } from '@/services/photos/library';
import type { PickedPhoto } from '@/services/photos/prepareUpload';

export interface PhotoListProps {
  value: Photo[];
  onChange: (photos: Photo[]) => void;
  max: number;
  /** True while uploads are under way, when saving would leave them out. */
  onBusyChange?: (busy: boolean) => void;
}

interface PhotoUploads {
  waiting: PickedPhoto[];
  /** How many more fit. */
  room: number;
  denied: boolean;
  /** The last pick held more than fits. */
  trimmed: boolean;
  failure: string | undefined;
  pick: () => Promise<void>;
  /** Absent when the files themselves were turned down, since sending them again would not help. */
  retry: (() => Promise<void>) | undefined;
}

/** Picks photos and uploads them one by one, so that they keep their order. */
export function usePhotoUploads({ value, onChange, max, onBusyChange }: PhotoListProps): PhotoUploads {
  const [waiting, setWaiting] = useState<PickedPhoto[]>([]);
  const [failed, setFailed] = useState<{ picked: PickedPhoto; why: string; final: boolean }[]>([]);
  const [outcome, setOutcome] = useState<'denied' | 'trimmed'>();
  const room = max - value.length - waiting.length;

  // Photos may be removed or moved while another uploads.
  const latest = useRef({ value, onChange });
  useEffect(() => {
    latest.current = { value, onChange };
  });

  const busy = waiting.length > 0;
  const report = useEffectEvent((state: boolean) => onBusyChange?.(state));
  useEffect(() => report(busy), [busy]);

  async function upload(chosen: PickedPhoto[]): Promise<void> {
    const fitting = chosen.slice(0, room);
    setOutcome(chosen.length > room ? 'trimmed' : undefined);
    setFailed([]);
    setWaiting((earlier) => [...earlier, ...fitting]);
    for (const picked of fitting) {
      try {
        const photo = await sendPhoto(picked);
        latest.current.value = [...latest.current.value, photo];
        latest.current.onChange(latest.current.value);
      } catch (error) {
        const final = error instanceof CallError && [400, 413].includes(error.status);
        setFailed((earlier) => [...earlier, { picked, why: messageOf(error), final }]);
      }
      setWaiting((earlier) => earlier.filter((other) => other !== picked));
    }
  }

  const resendable = failed.filter(({ final }) => !final).map(({ picked }) => picked);
  return {
    waiting,
    room,
    denied: outcome === 'denied',
    trimmed: outcome === 'trimmed',
    failure: failed[0] && photoWords.failed(failed.length, failed[0].why),
    retry: resendable.length > 0 ? () => upload(resendable) : undefined,
    async pick() {
      if (!requireOnline()) return;
      const chosen = await choosePhotos(room).catch(announceFailure);
      if (chosen === 'denied') setOutcome('denied');
      else if (chosen?.length) await upload(chosen);
    },
  };
}
