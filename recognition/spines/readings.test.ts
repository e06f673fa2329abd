import {addReading, combineReadings} from './readings';

describe('combineReadings', () => {
  it('outvotes a different misreading in each frame', () => {
    const readings = [
      'TALKING HEADS REMAIN IN LIGHI',
      'TALKING HEAD5 REMAIN IN LIGHT',
      'TALK1NG HEADS REMAIN IN LIGHT',
    ];

    expect(combineReadings(readings)).toBe('TALKING HEADS REMAIN IN LIGHT');
  });

  it('prefers a complete reading to a partial one', () => {
    expect(combineReadings(['NICK DRAKE', 'NICK DRAKE PINK MOON'])).toBe(
      'NICK DRAKE PINK MOON',
    );
  });

  it('assembles pieces that no single frame read together', () => {
    const readings = [
      'NICK DRAKE PINK MOON',
      'NICK DRAKE ISLAND',
      'PINK MOON ISLAND',
    ];

    expect(combineReadings(readings).split(' ').sort()).toEqual([
      'DRAKE',
      'ISLAND',
      'MOON',
      'NICK',
      'PINK',
    ]);
  });

  it('does not repeat words that other frames ran together', () => {
    const readings = [
      ...Array(3).fill('MILES DAVIS KIND OF BLUE'),
      ...Array(2).fill('MILES DAVIS KINDOF BLUE'),
    ];

    expect(combineReadings(readings)).toBe('MILES DAVIS KIND OF BLUE');
  });

  it('ignores noise that one frame read', () => {
    expect(
      combineReadings(['FELA KUTI ZOMBIE', 'FELA KUTI ZOMBIE', 'WVXQ']),
    ).toBe('FELA KUTI ZOMBIE');
  });
});

describe('addReading', () => {
  it('drops the least supported reading when it holds five', () => {
    const readings = ['DUMMY', 'DUMMY', 'OVMNV', 'DUMMY', 'DUMMY'];

    expect(addReading(readings, 'DUMMY')).toEqual(Array(5).fill('DUMMY'));
  });
});
