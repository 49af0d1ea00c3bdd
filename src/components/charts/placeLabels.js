import { clamp, labelBox, overlaps } from "./axes";

const CLEARANCE = 4;
const STOPS = 12;
const SAMPLE_WIDTH = 26;

/** Places one or two `{ text, at }` flags over the plot: side by side if they fit, or else one above the other. */
export const spreadFlags = (flags, { type, width }) => {
  const [left, right] = flags
    .map((flag) => ({
      ...flag,
      ...labelBox(flag.text, { x: flag.at, y: 0, type, most: width }),
    }))
    .sort((a, b) => a.at - b.at);
  const lane = type.height + 2;
  if (!right) return { flags: left ? [left] : [], height: left ? lane : 0 };
  const room = left.width + CLEARANCE * 2 + right.width;
  if (room > width)
    return { flags: [left, { ...right, y: lane }], height: 2 * lane };
  const overlap = Math.max(0, left.x + room - right.x - right.width);
  const x = clamp(left.x - overlap / 2, 0, width - room);
  return {
    flags: [
      { ...left, x },
      { ...right, x: Math.max(right.x, x + room - right.width) },
    ],
    height: lane,
  };
};

/** The highest and lowest y of a line between two x positions, or null where it is not drawn. */
const spanOver = (points, from, to) => {
  const ys = [];
  points.forEach(([x, y], at) => {
    if (x >= from && x <= to) ys.push(y);
    const [nextX, nextY] = points[at + 1] ?? [x, y];
    for (const edge of [from, to]) {
      if (x < edge && edge < nextX)
        ys.push(y + ((nextY - y) * (edge - x)) / (nextX - x));
    }
  });
  return ys.length ? [Math.min(...ys), Math.max(...ys)] : null;
};

const crosses = (points, box) => {
  const span = spanOver(
    points,
    box.x - CLEARANCE,
    box.x + box.width + CLEARANCE,
  );
  return (
    span !== null && span[0] < box.y + box.height + 1 && span[1] > box.y - 1
  );
};

const distanceAt = (x, points, box) => {
  const span = spanOver(points, x - 1, x + 1);
  return span && Math.abs(span[0] - (box.y + box.height / 2));
};

const isNearer = (rival, own, box) =>
  [0.1, 0.5, 0.9].some((share) => {
    const [toRival, toOwn] = [rival, own].map((points) =>
      distanceAt(box.x + box.width * share, points, box),
    );
    return toRival !== null && toOwn !== null && toRival < toOwn - 3;
  });

const candidatesFor = ({ name, points }, { plot, type }) => {
  const [from, to] = [points[0][0], points[points.length - 1][0]];
  const boxes = [];
  for (let stop = 0; stop <= STOPS; stop += 1) {
    const x = to - ((to - from) * stop) / STOPS;
    const box = labelBox(name, {
      x,
      y: 0,
      type,
      least: plot.left + CLEARANCE,
      most: plot.right - 2,
    });
    const [top, bottom] = spanOver(
      points,
      box.x - CLEARANCE - 1,
      box.x + box.width + CLEARANCE + 1,
    );
    for (const away of [0, 1]) {
      const offset = CLEARANCE + away * type.height;
      for (const y of [top - offset - type.height, bottom + offset]) {
        // A name sits best beside the end of its line.
        boxes.push({
          ...box,
          y: clamp(y, plot.top, plot.bottom - type.height - 1),
          cost: away * 20 + stop + (bottom - top) / 8,
        });
      }
    }
  }
  return boxes;
};

const shortened = (text, room, type) => {
  if (type.widthOf(text) <= room) return text;
  const letters = Array.from(text);
  while (letters.length && type.widthOf(`${letters.join("")}…`) > room)
    letters.pop();
  return `${letters.join("")}…`;
};

// A name that is nearer to another line would be read as that line's.
const isClear = (box, line, lines) =>
  lines.every(
    ({ points }) =>
      !crosses(points, box) && !isNearer(points, line.points, box),
  );

/**
 * Puts each line's name beside it, clear of the other names, the lines and the upright `rules`. One with no such
 * place goes in a key from `keyTop` down, after a `sample` of its line, as do those that are only `keyed`.
 */
export const nameLines = (lines, { plot, type, rules, keyed, keyTop }) => {
  const placed = [];
  let [keyX, keyY] = [0, keyTop];
  for (const line of [...lines, ...keyed]) {
    const beside =
      line.points &&
      candidatesFor(line, { plot, type })
        .sort((a, b) => a.cost - b.cost)
        .find(
          (box) =>
            !rules.some((x) => x > box.x - 2 && x < box.x + box.width + 2) &&
            isClear(box, line, lines) &&
            !placed.some((other) => overlaps(other, box, CLEARANCE)),
        );
    if (beside) {
      placed.push({ ...beside, kind: line.kind });
      continue;
    }
    const lead = SAMPLE_WIDTH + 2 * CLEARANCE;
    const name = shortened(line.name, plot.right - lead, type);
    const entryWidth = lead + type.widthOf(name);
    if (keyX && keyX + entryWidth > plot.right)
      [keyX, keyY] = [0, keyY + type.height];
    const middle = keyY + type.height / 2;
    placed.push({
      ...labelBox(name, {
        x: 0,
        y: keyY,
        type,
        least: keyX + SAMPLE_WIDTH + CLEARANCE,
        most: plot.right,
      }),
      kind: line.kind,
      sample: [
        [keyX + CLEARANCE, middle],
        [keyX + SAMPLE_WIDTH, middle],
      ],
    });
    keyX += entryWidth;
  }
  return { names: placed, bottom: keyY + (keyX ? type.height : 0) };
};
