import fc from 'fast-check';
import { DEFAULT_CROP, photoSchema } from './photo';
import { adjustCrop, getPhotoBox } from './photoCrop';

const SLOT = { width: 500, height: 500 };
const PHOTO = { width: 2000, height: 1000, crop: DEFAULT_CROP };

const arbitraryNumber = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const arbitrarySide = fc.integer({ min: 1, max: 2048 });
const arbitrarySlot = fc.record({
  width: arbitraryNumber(40, 1000),
  height: arbitraryNumber(40, 1400),
});
const arbitraryPhoto = fc.record({
  width: arbitrarySide,
  height: arbitrarySide,
  crop: fc.record({
    centerX: arbitraryNumber(0, 1),
    centerY: arbitraryNumber(0, 1),
    zoom: arbitraryNumber(1, 4),
  }),
});

describe('getPhotoBox', () => {
  it('centres a new photo at the smallest size that covers the slot', () => {
    expect(getPhotoBox(PHOTO, SLOT)).toEqual({ x: -250, y: 0, width: 1000, height: 500 });
  });

  it('puts the centre of the crop at the centre of the slot', () => {
    const crop = { centerX: 0.25, centerY: 0.5, zoom: 2 };

    expect(getPhotoBox({ ...PHOTO, crop }, SLOT)).toEqual({
      x: -250,
      y: -250,
      width: 2000,
      height: 1000,
    });
  });

  it('leaves no gap in any slot with any crop', () => {
    fc.assert(
      fc.property(arbitraryPhoto, arbitrarySlot, (photo, slot) => {
        const { x, y, width, height } = getPhotoBox(photo, slot);
        expect(Math.max(x, y, slot.width - x - width, slot.height - y - height)).toBeLessThan(1e-6);
      }),
    );
  });
});

describe('adjustCrop', () => {
  it.each([
    ['moves the photo by the offset', { offsetX: 100 }, { centerX: 0.4 }],
    ['stops at the edge of the photo', { offsetX: 9000 }, { centerX: 0.25 }],
    ['does not move along an axis that has no overflow', { offsetY: 50 }, {}],
    ['does not zoom out past the slot', { zoomFactor: 0.5 }, {}],
    ['stops at the largest zoom', { zoomFactor: 9 }, { zoom: 4 }],
  ])('%s', (_, change, expected) => {
    expect(adjustCrop(PHOTO, SLOT, change)).toEqual({ ...DEFAULT_CROP, ...expected });
  });

  it('always returns a crop that the server accepts', () => {
    const offset = arbitraryNumber(-1e7, 1e7);
    const arbitraryChange = fc.record({
      offsetX: offset,
      offsetY: offset,
      zoomFactor: arbitraryNumber(0, 9),
    });
    fc.assert(
      fc.property(arbitraryPhoto, arbitrarySlot, arbitraryChange, (photo, slot, change) => {
        expect(
          photoSchema.shape.crop.safeParse(adjustCrop(photo, slot, change)).error,
        ).toBeUndefined();
      }),
    );
  });
});
