import { mapColours, palette } from '@/constants/palette';
import { browserFont } from '@/constants/typeScale';

/** The few rules that Leaflet needs with no tiles, popups or controls. Its own sheet refers to images that Metro cannot bundle. */
export const mapCss = `
.leaflet-container { overflow: hidden; background: ${mapColours.land}; outline-offset: -2px; -webkit-tap-highlight-color: transparent; }
.leaflet-pane, .leaflet-marker-icon, .leaflet-pane > canvas, .leaflet-pane > svg { position: absolute; left: 0; top: 0; }
.leaflet-backdrop-pane { z-index: 300; }
.leaflet-overlay-pane { z-index: 400; }
.leaflet-marker-pane { z-index: 600; }
.leaflet-zoom-animated { transform-origin: 0 0; }
.leaflet-zoom-anim .leaflet-zoom-animated { transition: transform 0.25s cubic-bezier(0, 0, 0.25, 1); }
.leaflet-touch-drag.leaflet-touch-zoom { touch-action: none; }
.leaflet-grab { cursor: grab; }
.leaflet-marker-icon { translate: -50% -50%; width: max-content; user-select: none; pointer-events: none; }
.leaflet-marker-icon.leaflet-interactive { cursor: pointer; pointer-events: auto; }
.place-name { font: 500 11px ${browserFont}; color: ${mapColours.label};
  text-shadow: 0 0 2px ${palette.surface}, 0 0 2px ${palette.surface}; }
.place-name.major { font-weight: 700; }
`;
