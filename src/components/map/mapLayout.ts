import type { ScreenRectangle } from '@/domain/bestPlaces/listCandidates';
import type { EdgeInsets, Size, Viewport } from '@/domain/geo/viewport';
import { MAX_FONT_SCALE, SCREEN_MARGIN } from '@/theme';

export const PANEL_MARGIN = 8;
/** Used until the first layout, so that the first request is already for the right view. */
export const ESTIMATED_HEADER_SIZE: Size = { width: 208, height: 112 };
export const ESTIMATED_PANEL_SIZE: Size = { width: 374, height: 260 };

const GAP = 8;
/** The strip above the panel that holds the map's logo and the data credit. */
const CREDIT_ROW_HEIGHT = 32;
const BUTTON_SIZE = 48;
const BUTTON_COLUMN_HEIGHT = 3 * BUTTON_SIZE + 2 * GAP;
/** The header gives way to a sheet that would leave less map than this below it. */
const MIN_CLEAR_HEIGHT = 128;
const MIN_REGULAR_HEIGHT = 720;
/** On a short screen, larger text would push the notice over the header. */
const COMPACT_MAX_FONT_SCALE = 1.15;

export interface MapMeasurements {
  size: Size;
  insets: EdgeInsets;
  headerHeight: number;
  panelHeight: number;
  /** 0 while the sheet is closed. */
  sheetHeight: number;
}

export interface MapLayout {
  top: number;
  panelBottom: number;
  /** On a short screen the panel drops its chart and the header shrinks. */
  isCompact: boolean;
  maxFontScale: number;
  isHeaderVisible: boolean;
  padding: EdgeInsets;
  /**
   * The map above the panel, which the forecast grid must cover. Sampling under the panel would
   * waste a third of the nodes. The sheet does not change it, so that opening one costs no grid.
   */
  forecastArea: Omit<Viewport, 'camera'>;
}

export function computeMapLayout(measurements: MapMeasurements): MapLayout {
  const { size, insets, headerHeight, panelHeight, sheetHeight } = measurements;
  const top = insets.top + GAP;
  const panelBottom = Math.max(insets.bottom, PANEL_MARGIN);
  const isCompact = size.height < MIN_REGULAR_HEIGHT;
  const headerBottom = top + headerHeight;
  const isHeaderVisible =
    sheetHeight === 0 || size.height - sheetHeight - headerBottom >= MIN_CLEAR_HEIGHT;
  return {
    top,
    panelBottom,
    isCompact,
    maxFontScale: isCompact ? COMPACT_MAX_FONT_SCALE : MAX_FONT_SCALE,
    isHeaderVisible,
    padding: {
      top: isHeaderVisible ? headerBottom : insets.top,
      right: GAP,
      bottom: sheetHeight > 0 ? sheetHeight : panelBottom + panelHeight,
      left: GAP,
    },
    forecastArea: {
      size: { width: size.width, height: size.height - panelBottom - panelHeight },
      padding: { top: headerBottom, right: 0, bottom: 0, left: 0 },
    },
  };
}

/** The header with its chips, the buttons, the notice and the panel, which markers stay clear of. */
export function computeMarkerObstacles(
  { width, height }: Size,
  { top, padding }: MapLayout,
  headerWithChipsHeight: number,
  noticeHeight: number,
): ScreenRectangle[] {
  const creditTop = height - padding.bottom - CREDIT_ROW_HEIGHT;
  const buttonsLeft = width - SCREEN_MARGIN - BUTTON_SIZE;
  return [
    { left: 0, right: width, top: 0, bottom: top + headerWithChipsHeight },
    { left: buttonsLeft, right: width, top, bottom: top + BUTTON_COLUMN_HEIGHT },
    { left: buttonsLeft, right: width, top: creditTop - BUTTON_SIZE, bottom: height },
    { left: 0, right: width, top: creditTop - noticeHeight, bottom: height },
  ];
}
