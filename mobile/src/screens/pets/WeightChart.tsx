import type { WeightEntry } from '@porchlight/domain/pets/weight';
import { timeAxis, weightMarks, type TimeAxis } from '@porchlight/domain/pets/weightAxes';
import type { Day } from '@porchlight/domain/time/moments';
import { Fragment, type ReactNode } from 'react';
import Svg, { Circle, Line, Polygon, Polyline, Text } from 'react-native-svg';
import { useDates, type Dates } from '../../state/dates';
import { useLook } from '../../theme/look';
import { space } from '../../theme/scale';

export const CHART_HEIGHT = 168;
/** With less room than this for each entry, only the latest gets a dot. */
const ROOM_FOR_A_DOT = 12;

function markInWords(day: Day, { unit, marks }: TimeAxis, dates: Dates): string {
  const year = day.slice(0, 4);
  if (unit === 'year') return year;
  if (unit === 'day') return dates.date(day).replace(` ${year}`, '');
  const opensAYear = marks.find((mark) => mark.startsWith(year)) === day;
  const isAllThisYear = marks.every((mark) => mark.slice(0, 4) === dates.today.slice(0, 4));
  return dates.monthName(day, 'short') + (opensAYear && !isAllThisYear ? ` ’${year.slice(2)}` : '');
}

interface Props {
  /** Newest first. */
  weights: readonly WeightEntry[];
  from: Day;
  to: Day;
  width: number;
}

export function WeightChart({ weights, from, to, width }: Props): ReactNode {
  const dates = useDates();
  const { colours, hues, type } = useLook();
  const { fontSize, fontFamily } = type.fine;
  const lettering = { fontSize, fontFamily, fill: colours.soft };

  const levels = weightMarks(weights.map(({ kg }) => kg));
  const [lowest, highest] = [Math.min(...levels), Math.max(...levels)];
  const left = Math.max(...levels.map((level) => String(level).length)) * fontSize * 0.6 + space.md;
  const [right, top, bottom] = [width - space.sm, fontSize, CHART_HEIGHT - fontSize - space.md];
  const markWidth = fontSize * 3.8;
  const axis = timeAxis(from, to, Math.max(2, Math.floor((right - left) / markWidth)));
  const x = (day: Day): number => left + axis.placeOf(day) * (right - left);
  const y = (kg: number): number => bottom - ((kg - lowest) / (highest - lowest)) * (bottom - top);

  const points = weights.map(({ date, kg }) => `${x(date)},${y(kg)}`).join(' ');
  const dotted = weights.length * ROOM_FOR_A_DOT < right - left ? weights : weights.slice(0, 1);
  const { strong } = hues.pets;
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {levels.map((level) => (
        <Fragment key={level}>
          <Line x1={left} x2={right} y1={y(level)} y2={y(level)} stroke={colours.line} />
          <Text x={left - space.md} y={y(level) + fontSize / 3} textAnchor="end" {...lettering}>
            {String(level)}
          </Text>
        </Fragment>
      ))}
      {axis.marks.map((day) => (
        <Fragment key={day}>
          <Line x1={x(day)} x2={x(day)} y1={bottom} y2={bottom + space.xs} stroke={colours.line} />
          <Text
            x={Math.min(x(day), width - markWidth / 2)}
            y={CHART_HEIGHT - space.xs}
            textAnchor="middle"
            {...lettering}
          >
            {markInWords(day, axis, dates)}
          </Text>
        </Fragment>
      ))}
      <Polygon points={`${points} ${x(from)},${bottom} ${x(to)},${bottom}`} fill={strong} fillOpacity={0.1} />
      <Polyline
        points={points}
        fill="none"
        stroke={strong}
        strokeWidth={2.5}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {dotted.map(({ id, date, kg }, index) => (
        <Circle
          key={id}
          cx={x(date)}
          cy={y(kg)}
          r={4}
          fill={index === 0 ? strong : colours.card}
          stroke={strong}
          strokeWidth={2}
        />
      ))}
    </Svg>
  );
}
