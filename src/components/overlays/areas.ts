export interface Area {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const isEmpty = ({ left, top, right, bottom }: Area) => left >= right || top >= bottom;

function cut(area: Area, hole: Area): Area[] {
  const shared = {
    left: Math.max(area.left, hole.left),
    top: Math.max(area.top, hole.top),
    right: Math.min(area.right, hole.right),
    bottom: Math.min(area.bottom, hole.bottom),
  };
  if (isEmpty(shared)) return [area];
  return [
    { ...area, bottom: shared.top },
    { ...area, top: shared.bottom },
    { ...shared, left: area.left, right: shared.left },
    { ...shared, left: shared.right, right: area.right },
  ].filter((piece) => !isEmpty(piece));
}

/** Rectangles that together cover the area, but none of the holes. */
export const without = (area: Area, holes: Area[]): Area[] =>
  holes.reduce((pieces, hole) => pieces.flatMap((piece) => cut(piece, hole)), [area]);
