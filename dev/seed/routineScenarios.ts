import type { AccessCondition, Severity } from '@reliefmark/domain';
import { CLOSE_EVENT, type Scenario } from './scenarios';

const SCENARIO_COUNT = 54;
const OLDEST_HOURS_AGO = 145;

// The lengths of the two lists are coprime, so no two scenarios have the same notes.
const WATER_LEVELS: [string, Severity, AccessCondition][] = [
  ['Knee-deep water in every room.', 3, 'on_foot_only'],
  ['Water in the yard, just below the doorstep.', 1, 'open'],
  ['About 20 cm of water in the kitchen and hall.', 2, 'restricted'],
  ['Water up to the window sills.', 4, 'on_foot_only'],
  ['Ankle-deep water in the back rooms.', 2, 'open'],
  ['Half a metre of muddy water indoors.', 3, '4x4_only'],
  ['Garage and laundry flooded.', 2, 'restricted'],
];

const SITUATIONS: [notes: string, action: string][] = [
  ['Elderly couple, worried about leaving their dog.', 'Couple and dog taken to their daughter’s.'],
  ['The street drain is blocked with branches.', 'Drain cleared; the level is dropping.'],
  ['The mains power is still on.', 'Main switch turned off and taped.'],
  ['No clean drinking water.', 'Left 40 litres of water and a cleaning kit.'],
  ['Baby in the house; they need nappies and formula.', 'Nappies, formula and blankets delivered.'],
  ['More is coming in under the side gate.', 'Laid 30 sandbags along the gate.'],
  ['One resident has insulin for one more day.', 'Insulin brought from the clinic.'],
  ['Two gas cylinders are loose outside.', 'Cylinders closed and tied to the railing.'],
  ['The septic tank is overflowing.', 'Tank emptied by the municipal truck.'],
  ['New crack in the wall facing the stream.', 'Wall propped and the crack marked.'],
  [
    'Reported by a neighbour over the radio.',
    'Visited. Helped lift the fridge and beds onto blocks.',
  ],
];

const CLOSING_ACTIONS = [
  'Water has gone down. Mud cleared with the residents.',
  'Pumped out and wiring checked.',
  'Second visit: drying out, nothing more needed.',
];

/** Flooded homes: more frequent towards the present, and mostly closed after two days. */
export function createRoutineScenarios(): Scenario[] {
  return Array.from({ length: SCENARIO_COUNT }, (_, index) => {
    const [waterLevel, severity, accessCondition] = WATER_LEVELS[index % WATER_LEVELS.length]!;
    const [situation, action] = SITUATIONS[index % SITUATIONS.length]!;
    const hoursAgo = 1 + OLDEST_HOURS_AGO * ((index + 1) / SCENARIO_COUNT) ** 1.5;
    const homelessCount = severity >= 3 ? 2 + (index % 5) : 0;

    const steps: Scenario['steps'] = [];
    const isClosed = hoursAgo > 48 && index % 4 !== 0;
    if (isClosed || severity >= 4 || hoursAgo > 72 || index % 3 === 2) steps.push(action);
    if (isClosed) steps.push(CLOSING_ACTIONS[index % CLOSING_ACTIONS.length]!, CLOSE_EVENT);
    const notes = `${waterLevel} ${situation}`;
    return { hoursAgo, fields: { severity, accessCondition, homelessCount, notes }, steps };
  });
}
