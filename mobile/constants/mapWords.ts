export const mapWords = {
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  picker: 'Map for placing a pin',
  pickerHint: 'Tap the map to place the pin.',
  pinAtCentre: 'Pin the centre',
  pin: 'Your pin',
  unavailable: 'Maps are not available in this version of the app.',
} as const;
