import { clamp, fitRectInside } from "../math";
import { getPresetRatio } from "../presets";
import { getSafeZones } from "../safeZones";
import { CONTENT_TOP, SCREEN_WIDTH, STATUS_BAR_HEIGHT } from "./mockupScreen";
import { centerRect, createSquare, getBottom, getCoverRect } from "./rects";
import { denormalizeRect } from "../normalizedRect";

export const GRID_GAP = 1.5;
export const MASONRY_GAP = 8;

const GRID_TILE_WIDTH = (SCREEN_WIDTH - 2 * GRID_GAP) / 3;
const MASONRY_TILE_WIDTH = (SCREEN_WIDTH - 3 * MASONRY_GAP) / 2;

function createRect(x, y, width, ratio) {
  return { x, y, width, height: width / ratio };
}

function computeGridLayout(ratio, avatarRect, gridTop) {
  const mediaRect = createRect(0, gridTop, GRID_TILE_WIDTH, 3 / 4);
  return {
    mediaRect,
    pictureRect: getCoverRect(mediaRect, ratio),
    avatarRect,
    contentBottom: getBottom(mediaRect),
  };
}

// A banner is cropped twice: to the preset's ratio at upload, then to what a phone shows of that.
function computeHeaderLayout({ presetId, bannerHeight }, ratio) {
  const bannerRatio = SCREEN_WIDTH / bannerHeight;
  const mediaRect = createRect(0, CONTENT_TOP, SCREEN_WIDTH, bannerRatio);
  const uploadRect = getCoverRect(mediaRect, getPresetRatio(presetId));
  const [avatar] = getSafeZones(presetId).obstacles;
  const avatarRect = denormalizeRect(avatar.rect, uploadRect);
  return {
    mediaRect,
    pictureRect: getCoverRect(uploadRect, ratio),
    avatarRect,
    contentBottom: getBottom(avatarRect) + 56,
  };
}

function computeChannelLayout({ presetId }, ratio) {
  const strip = getSafeZones(presetId).visibleRegion.rect;
  const uploadRatio = getPresetRatio(presetId);
  const stripRatio = (uploadRatio * strip.w) / strip.h;
  const mediaRect = createRect(14, CONTENT_TOP, SCREEN_WIDTH - 28, stripRatio);
  const uploadWidth = mediaRect.width / strip.w;
  const uploadRect = centerRect(mediaRect, uploadWidth, uploadRatio);
  const avatarRect = createSquare(14, getBottom(mediaRect) + 16, 72);
  return {
    mediaRect,
    pictureRect: getCoverRect(uploadRect, ratio),
    avatarRect,
    mediaRadius: 12,
    contentBottom: getBottom(avatarRect) + 58,
  };
}

function computeFeedLayout({ ratioRange }, ratio, column) {
  const { x, y, width, avatarRect, mediaRadius } = column;
  const mediaRect = createRect(x, y, width, clamp(ratio, ...ratioRange));
  return {
    mediaRect,
    pictureRect: getCoverRect(mediaRect, ratio),
    avatarRect,
    mediaRadius,
    contentBottom: getBottom(mediaRect) + 48,
  };
}

// The picture always spans the width: a wider one is letterboxed and a taller one is cropped.
function computeImmersiveLayout(ratio, avatarRect) {
  const mediaRect = createRect(0, STATUS_BAR_HEIGHT, SCREEN_WIDTH, 9 / 16);
  return {
    mediaRect,
    pictureRect: centerRect(mediaRect, SCREEN_WIDTH, ratio),
    avatarRect,
    contentBottom: getBottom(mediaRect),
  };
}

function computeMasonryLayout({ ratioRange }, ratio) {
  const createTile = (tileRatio) =>
    createRect(MASONRY_GAP, CONTENT_TOP + 4, MASONRY_TILE_WIDTH, tileRatio);
  const mediaRect = createTile(clamp(ratio, ...ratioRange));
  return {
    mediaRect,
    pictureRect: createTile(ratio),
    avatarRect: createSquare(MASONRY_GAP + 2, getBottom(mediaRect) + 7, 24),
    mediaRadius: 16,
    contentBottom: getBottom(mediaRect) + 120,
  };
}

function computeWatchLayout({ presetId }, ratio) {
  const mediaRect = createRect(0, CONTENT_TOP, SCREEN_WIDTH, 16 / 9);
  const [badge] = getSafeZones(presetId).obstacles;
  return {
    mediaRect,
    pictureRect: fitRectInside(ratio, mediaRect),
    avatarRect: createSquare(12, getBottom(mediaRect) + 14, 38),
    badgeRect: denormalizeRect(badge.rect, mediaRect),
    contentBottom: getBottom(mediaRect) + 124,
  };
}

const FULL_WIDTH_COLUMN = {
  x: 0,
  y: CONTENT_TOP + 54,
  width: SCREEN_WIDTH,
  avatarRect: createSquare(12, CONTENT_TOP + 9, 36),
};

const GUTTER_COLUMN = {
  x: 64,
  y: CONTENT_TOP + 54,
  width: SCREEN_WIDTH - 64 - 14,
  avatarRect: createSquare(12, CONTENT_TOP + 10, 42),
  mediaRadius: 14,
};

const GRID_AVATAR = createSquare(16, CONTENT_TOP + 6, 86);
const CENTERED_AVATAR = createSquare(SCREEN_WIDTH / 2 - 44, CONTENT_TOP, 88);
const STORY_AVATAR = createSquare(12, STATUS_BAR_HEIGHT + 22, 34);
const RAIL_AVATAR = createSquare(SCREEN_WIDTH - 51, 368, 44);
const CAPTION_AVATAR = createSquare(14, 636, 34);

const LAYOUT_FUNCTIONS = {
  grid: (mockup, ratio) => computeGridLayout(ratio, GRID_AVATAR, 312),
  centeredGrid: (mockup, ratio) =>
    computeGridLayout(ratio, CENTERED_AVATAR, 330),
  header: computeHeaderLayout,
  channel: computeChannelLayout,
  fullWidthFeed: (mockup, ratio) =>
    computeFeedLayout(mockup, ratio, FULL_WIDTH_COLUMN),
  gutterFeed: (mockup, ratio) =>
    computeFeedLayout(mockup, ratio, GUTTER_COLUMN),
  story: (mockup, ratio) => computeImmersiveLayout(ratio, STORY_AVATAR),
  reel: ({ isAvatarOnRail }, ratio) =>
    computeImmersiveLayout(
      ratio,
      isAvatarOnRail ? RAIL_AVATAR : CAPTION_AVATAR,
    ),
  masonry: computeMasonryLayout,
  watch: computeWatchLayout,
};

/**
 * Places a picture of the given ratio (width/height) in a mockup. In screen points:
 * - mediaRect: the area that the platform reserves for the picture, rounded by mediaRadius if set
 * - pictureRect: the whole picture; what lies outside mediaRect is cropped
 * - avatarRect: the bounds of the author's avatar
 * - contentBottom: the y under which there is only placeholder content
 */
export function computeMockupLayout(mockup, ratio) {
  return LAYOUT_FUNCTIONS[mockup.template](mockup, ratio);
}
