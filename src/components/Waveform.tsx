import { useMemo, useRef, useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../theme';
import { clamp } from '../utils/numbers';
import { elapsedText } from '../utils/time';
import { adjustableProps } from './Slider';

const HEIGHT = 72;
const BAR_PITCH = 4;
/** Room at each side for a handle that stands at the very start or end. */
const MARGIN = 12;
const REACH = 22;
const TAP_SLOP = 4;
const KEY_STEP_MS = 5000;

export type Edge = 'fromMs' | 'toMs';
const EDGES: Edge[] = ['fromMs', 'toMs'];

interface WaveformProps {
  /** From 0 to 1, evenly spread over the song. */
  levels: readonly number[] | undefined;
  durationMs: number;
  positionMs: number;
  /** The part that plays. */
  part: Record<Edge, number>;
  marksMs?: readonly number[];
  onSeek: (ms: number) => void;
  /** Gives the part's ends handles to drag. */
  onDrag?: (edge: Edge, ms: number) => void;
  onDrop?: (edge: Edge) => void;
}

function barsOf(levels: readonly number[], width: number): string[] {
  const count = Math.floor(width / BAR_PITCH);
  const each = levels.length / count;
  return Array.from({ length: count }, (_, bar) => {
    const level = Math.max(0, ...levels.slice(Math.floor(bar * each), Math.ceil((bar + 1) * each)));
    const height = Math.max(1, level * (HEIGHT - 20));
    return `M${MARGIN + ((bar + 0.5) * width) / count} ${(HEIGHT - height) / 2}v${height}`;
  });
}

/** A song from end to end. A tap moves the playhead, and a drag that starts at a handle moves that end. */
export function Waveform(props: WaveformProps) {
  const { levels, durationMs, positionMs, part, marksMs = [], onSeek, onDrag, onDrop } = props;
  const [width, setWidth] = useState(0);
  const touch = useRef<{ x: number; pageX: number; edge?: Edge; edgeX: number; hasMoved?: boolean }>(null);
  const bars = useMemo(() => barsOf(levels ?? [], width), [levels, width]);
  const shareAt = (ms: number) => clamp(ms / durationMs, 0, 1);
  const xAt = (ms: number) => MARGIN + shareAt(ms) * width;
  const msAt = (x: number) => clamp((x - MARGIN) / width, 0, 1) * durationMs;
  const played = bars.slice(...EDGES.map((edge) => Math.round(shareAt(part[edge]) * bars.length)));

  function grab({ nativeEvent: { locationX: x, pageX } }: GestureResponderEvent) {
    const nearest = x < (xAt(part.fromMs) + xAt(part.toMs)) / 2 ? 'fromMs' : 'toMs';
    const edgeX = xAt(part[nearest]);
    touch.current = { x, pageX, edgeX, edge: onDrag && Math.abs(edgeX - x) <= REACH ? nearest : undefined };
    // On Android, this keeps a scrolling parent from taking over the drag of a handle.
    return !!touch.current.edge;
  }

  function move({ nativeEvent: { pageX } }: GestureResponderEvent) {
    const held = touch.current;
    if (!held?.edge) return;
    held.hasMoved ||= Math.abs(pageX - held.pageX) > TAP_SLOP;
    if (held.hasMoved) onDrag?.(held.edge, msAt(held.edgeX + pageX - held.pageX));
  }

  function release({ nativeEvent: { pageX } }: GestureResponderEvent) {
    const held = touch.current;
    if (held?.edge && held.hasMoved) onDrop?.(held.edge);
    else if (held) onSeek(msAt(held.x + pageX - held.pageX));
  }

  return (
    <View
      {...adjustableProps({
        label: 'Place in the song',
        value: positionMs,
        max: durationMs,
        step: KEY_STEP_MS,
        textOf: elapsedText,
        onChange: onSeek,
      })}
      onLayout={({ nativeEvent }) => setWidth(Math.max(0, nativeEvent.layout.width - 2 * MARGIN))}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => !touch.current?.edge}
      onResponderGrant={grab}
      onResponderMove={move}
      onResponderRelease={release}
      className="rounded-[10px] bg-control web:cursor-pointer web:touch-pan-y web:select-none"
      style={{ height: HEIGHT }}
    >
      <View className="pointer-events-none absolute inset-0">
        <Svg width={width + 2 * MARGIN} height={HEIGHT}>
          <Path d={bars.join('')} stroke={colors.edge} strokeWidth={2.5} strokeLinecap="round" />
          <Path d={played.join('')} stroke={colors.accent} strokeWidth={2.5} strokeLinecap="round" />
          <Path d={marksMs.map((ms) => `M${xAt(ms)} 0v8`).join('')} stroke={colors.ink} strokeWidth={2} />
        </Svg>
        {onDrag &&
          EDGES.map((edge) => (
            <View
              key={edge}
              className={`absolute inset-y-0 items-center justify-center bg-accent ${edge === 'fromMs' ? 'rounded-l-[10px]' : 'rounded-r-[10px]'}`}
              style={{ width: MARGIN, left: xAt(part[edge]) - (edge === 'fromMs' ? MARGIN : 0) }}
            >
              <View className="h-5 w-0.5 rounded-full bg-on-accent" />
            </View>
          ))}
        <View className="absolute inset-y-0 w-0.5 bg-ink" style={{ left: xAt(positionMs) - 1 }} />
      </View>
    </View>
  );
}
