/**
 * d3 resolves to ES modules by default, and the domain tests load node_modules untransformed.
 * @jest-environment-options {"customExportConditions": ["umd"]}
 */
import {
  addMovingAverages,
  createChartGeometry,
  findNearestIndex,
  getRangeStartDate,
  listDateLabels,
} from '../../src/domain/chart';

function buildPoints(valuesByDate) {
  return addMovingAverages(Object.entries(valuesByDate).map(([date, value]) => ({ date, value })));
}

function buildGeometry(valuesByDate) {
  return createChartGeometry(buildPoints(valuesByDate), {
    left: 0,
    top: 0,
    right: 300,
    bottom: 100,
  });
}

function countSubpaths(path) {
  return path.split('M').length - 1;
}

test('the average covers the entry’s day and the 6 days before it', () => {
  const points = buildPoints({ '2027-01-01': 90, '2027-01-07': 80, '2027-01-08': 78 });

  expect(points.map(({ average }) => average)).toEqual([90, 85, 79]);
});

test('entries on January 1, 2 and 31 are spaced by date', () => {
  const { positions } = buildGeometry({ '2027-01-01': 80, '2027-01-02': 80, '2027-01-31': 79 });

  expect(positions.map(({ x }) => x)).toEqual([0, 10, 300]);
});

test('the axis of a series from 79.2 to 80.0 follows the data', () => {
  const { valueTicks } = buildGeometry({ '2027-01-01': 80, '2027-01-08': 79.2 });

  expect([valueTicks[0].label, valueTicks.at(-1).label]).toEqual(['79.0', '80.2']);
});

test('a single entry is drawn in the centre', () => {
  const { positions } = buildGeometry({ '2027-01-08': 80 });

  expect(positions).toMatchObject([{ x: 150, y: 50 }]);
});

test('a flat series is a level line at half height', () => {
  const { linePath } = buildGeometry({ '2027-01-01': 80, '2027-01-08': 80 });

  expect(linePath).toBe('M0,50L300,50');
});

test('monthly entries form one line', () => {
  const { linePath } = buildGeometry({ '2027-01-01': 80, '2027-02-01': 79, '2027-03-01': 78 });

  expect(countSubpaths(linePath)).toBe(1);
});

describe('across months without entries', () => {
  const valuesByDate = { '2027-01-01': 80, '2027-01-11': 80, '2027-05-21': 80, '2027-05-31': 80 };

  test('the line stops', () => {
    expect(buildGeometry(valuesByDate).linePath).toBe('M0,50L20,50M280,50L300,50');
  });

  test('the area stops', () => {
    expect(countSubpaths(buildGeometry(valuesByDate).areaPath)).toBe(2);
  });

  test('a straight connector spans the gap', () => {
    expect(buildGeometry(valuesByDate).gapPath).toBe('M20,50L280,50');
  });
});

test.each([
  ['2027-01-08', ['Jan 8']],
  ['2027-01-07', ['Jan 7', 'Jan 8']],
  ['2026-11-13', ['Nov 13', 'Dec 11', 'Jan 8']],
  ['2025-01-08', ['Jan 2025', 'Jan 2026', 'Jan 2027']],
])('the date labels from %s to January 8, 2027 are %j', (firstDate, expectedLabels) => {
  expect(listDateLabels(firstDate, '2027-01-08')).toEqual(expectedLabels);
});

test.each([
  ['month', '2026-12-09'],
  ['prep', '2026-11-13'],
  ['year', '2026-01-08'],
  ['all', null],
])('the %s range starts on %s', (range, expectedDate) => {
  expect(getRangeStartDate(range, { prepStartDate: '2026-11-13' }, '2027-01-08')).toBe(
    expectedDate,
  );
});

test.each([
  [-20, 0],
  [140, 1],
  [400, 2],
])('a drag at x = %i selects point %i', (x, expectedIndex) => {
  expect(findNearestIndex([{ x: 0 }, { x: 10 }, { x: 300 }], x)).toBe(expectedIndex);
});
