import { countOf } from '#domain/words';

export const photoWords = {
  add: 'Add photos',
  nth: (position: number, count: number): string => `Photo ${position} of ${count}`,
  open: (label: string, position: number): string => `${label}: open photo ${position}`,
  remove: (position: number): string => `Remove photo ${position}`,
  moveEarlier: (position: number): string => `Move photo ${position} earlier`,
  previous: 'Previous',
  next: 'Next',
  uploading: 'Uploading a photo',
  room: (count: number, max: number): string => `${count} of ${max}`,
  tooMany: (max: number): string => `There is room for ${countOf(max, 'photo')}, so the rest were left out.`,
  failed: (count: number, why: string): string => `${countOf(count, 'photo')} didn't upload. ${why}`,
  retry: 'Upload again',
  denied: 'To add photos, allow this app to use your photo library.',
  openSettings: 'Open Settings',
};
