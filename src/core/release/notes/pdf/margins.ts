import type { ReleaseName } from '../../../../types/release';
import { mostCommon } from '../../../../utils/collections';
import type { Steps } from '../../../analysis/steps';
import { isNumbered, readReleaseName } from '../../files/releaseName';
import { compactKey, releaseTitle } from '../../identity';
import { EIGHTS_ANYWHERE, LEADING_CLOCK } from '../patterns';
import { rowsOf } from '../rows';
import type { Cell, PrintedRow } from '../types';

const COPYRIGHT = /[©℗]|\(c\) ?\d{4}|all rights reserved/i;

const withoutDigits = (row: PrintedRow) => row.text.replace(/[\d\s]/g, '');

/** A first or last row that stands clear of the rest, or is in smaller type. */
function edgeRows(rows: PrintedRow[]): PrintedRow[] {
  const standsOut = (row: PrintedRow | undefined, neighbour: PrintedRow | undefined) =>
    row &&
    neighbour &&
    (Math.abs(row.y - neighbour.y) > 3 * neighbour.size || row.size < neighbour.size) &&
    /\d/.test(row.text) &&
    !LEADING_CLOCK.test(row.text) &&
    !EIGHTS_ANYWHERE.test(row.text)
      ? [row]
      : [];
  const top = standsOut(rows[0], rows[1]).filter((row) => row.size <= rows[1].size);
  return [...top, ...standsOut(rows.at(-1), rows.at(-2))];
}

/** Takes copyright lines, page numbers and running heads off the pages. */
export function* withoutMargins(pages: Cell[][]): Steps<{ bodies: Cell[][]; margins: string[] }> {
  const edges: PrintedRow[][] = [];
  for (const cells of pages) {
    edges.push(edgeRows(rowsOf(cells)));
    yield;
  }
  const repeats = new Map<string, number>();
  for (const key of edges.flat().map(withoutDigits)) repeats.set(key, (repeats.get(key) ?? 0) + 1);
  const isRunning = (row: PrintedRow) =>
    (repeats.get(withoutDigits(row)) ?? 0) >= Math.max(2, pages.length / 3);

  const margins: string[] = [];
  const bodies = pages.map((cells, page) => {
    const running = new Set(edges[page].filter(isRunning).flatMap((row) => row.cells));
    return cells.filter((cell) => {
      const inMargin = running.has(cell) || COPYRIGHT.test(cell.text);
      if (inMargin) margins.push(cell.text);
      return !inMargin;
    });
  });
  return { bodies, margins };
}

/** The name that the footers repeat, or else the cover's title. */
export function nameInNotes(cover: readonly Cell[], margins: readonly string[]): ReleaseName | null {
  const pieces = margins.flatMap((text) => text.split(/[©℗|•·]|\(c\)|\b(?:19|20)\d\d\b/i));
  const repeated = mostCommon(pieces.map(readReleaseName).filter(isNumbered), releaseTitle);

  const rows = rowsOf(cover);
  const largest = rows.reduce((size, row) => Math.max(size, row.size), 0);
  const titleRows = rows.filter((row) => row.size === largest && !LEADING_CLOCK.test(row.text)).slice(0, 2);
  const title = readReleaseName(titleRows.map((row) => row.text).join(' '));
  const key = title && compactKey(releaseTitle(title));
  if (title?.number && pieces.some((piece) => compactKey(piece) === key)) return title;
  return repeated ?? (isNumbered(title) && rows.some((row) => row.size < largest) ? title : null);
}
