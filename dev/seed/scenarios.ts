import type { EventCreatePayload, EventUpdatePayload, Severity } from '@reliefmark/domain';

export interface Scenario {
  hoursAgo: number;
  /** The defaults are a flood at a home with restricted access and nobody homeless. */
  fields: Partial<EventCreatePayload> & { severity: Severity };
  /** What happened next, in order. A string is the text of an action. */
  steps: (string | EventUpdatePayload)[];
}

export const CLOSE_EVENT: EventUpdatePayload = { status: 'closed' };

export const NOTABLE_SCENARIOS: Scenario[] = [
  {
    hoursAgo: 0.3,
    fields: {
      type: 'structural_collapse',
      severity: 5,
      accessCondition: 'on_foot_only',
      homelessCount: 6,
      notes: 'Rear wall and part of the roof came down. Everyone is out. Smell of gas in the yard.',
    },
    steps: [],
  },
  {
    hoursAgo: 0.8,
    fields: {
      severity: 4,
      accessCondition: 'blocked',
      homelessCount: 9,
      geocodedAddress: null,
      notes: 'Three homes down an unmarked passage, water at chest height. No signal at the site.',
    },
    steps: [],
  },
  {
    hoursAgo: 1.5,
    fields: {
      severity: 4,
      accessCondition: 'on_foot_only',
      homelessCount: 11,
      notes: 'Water 80 cm deep indoors and still rising. One resident uses a wheelchair.',
    },
    steps: [
      'Power cut at the pole by the utility crew.',
      { homelessCount: 14 },
      'Three families moved to the school gym.',
    ],
  },
  {
    hoursAgo: 2.4,
    fields: {
      type: 'landslide',
      severity: 4,
      accessCondition: '4x4_only',
      homelessCount: 5,
      notes: 'About 15 m of bank has slipped. The edge is now 2 m from the kitchen wall.',
    },
    steps: [],
  },
  {
    hoursAgo: 3.5,
    fields: {
      type: 'fire',
      severity: 3,
      occupancyType: 'commercial',
      accessCondition: 'open',
      notes: 'Meter box at the bakery shorted when the power came back.',
    },
    steps: [
      'Fire put out with two extinguishers. No injuries.',
      'Supply isolated until an electrician has seen it.',
    ],
  },
  {
    hoursAgo: 5,
    fields: {
      severity: 4,
      occupancyType: 'public',
      accessCondition: 'blocked',
      homelessCount: 23,
      notes: 'Care home, ground floor flooded. Four residents cannot walk and one is on oxygen.',
    },
    steps: [
      { severity: 5 },
      'Residents moved upstairs. Two boats requested.',
      'First 12 residents taken out by boat with their medication.',
      'Resident on oxygen handed over to the ambulance at the bridge.',
    ],
  },
  {
    hoursAgo: 8,
    fields: {
      type: 'other',
      typeOther: 'Fuel spill',
      severity: 3,
      occupancyType: 'commercial',
      notes: 'Diesel drums overturned in the workshop. Sheen on the water heading for the stream.',
    },
    steps: ['Absorbent boom laid across the drain.'],
  },
  {
    hoursAgo: 13,
    fields: {
      type: 'storm',
      severity: 3,
      occupancyType: 'unoccupied',
      accessCondition: 'blocked',
      notes: 'Eucalyptus across both lanes with a cable under it.',
    },
    steps: [
      'Street taped off at both corners.',
      'Cable confirmed dead. One lane cut clear.',
      { accessCondition: 'restricted' },
    ],
  },
  {
    hoursAgo: 19,
    fields: {
      type: 'structural_collapse',
      severity: 4,
      occupancyType: 'public',
      accessCondition: 'blocked',
      notes: 'Culvert has given way under the pavement. The hole is 3 m wide and growing.',
    },
    steps: [
      'Barriers and lamps in place. Buses diverted.',
      'City engineer on site; stone fill ordered.',
    ],
  },
  {
    hoursAgo: 27,
    fields: {
      severity: 5,
      accessCondition: 'blocked',
      homelessCount: 26,
      notes: 'The whole block is under more than a metre of water. People waiting on two roofs.',
    },
    steps: [
      'Seven people taken off the roofs by boat.',
      { homelessCount: 31 },
      'Door-to-door check finished. Nobody missing.',
      { severity: 4, accessCondition: 'on_foot_only' },
    ],
  },
  {
    hoursAgo: 34,
    fields: {
      type: 'other',
      typeOther: 'Sewage overflow',
      severity: 2,
      occupancyType: 'mixed',
      accessCondition: 'open',
      notes: 'Manhole cover lifted outside the corner shop. Children are playing in the water.',
    },
    steps: ['Manhole fenced off and reported to the sanitation service.'],
  },
  {
    hoursAgo: 45,
    fields: {
      type: 'landslide',
      severity: 3,
      occupancyType: 'unoccupied',
      accessCondition: '4x4_only',
      notes: 'Mud and rubble over the road for 20 m.',
    },
    steps: ['Loader cleared the road.', { accessCondition: 'open' }, CLOSE_EVENT],
  },
  {
    hoursAgo: 58,
    fields: {
      severity: 3,
      homelessCount: 4,
      notes: 'Basement flat flooded through the floor drain.',
    },
    steps: [
      'Pumped dry.',
      CLOSE_EVENT,
      { status: 'open' },
      { notes: 'Basement flat flooded through the floor drain. Filled again after pumping.' },
    ],
  },
  {
    hoursAgo: 71,
    fields: {
      type: 'fire',
      severity: 4,
      homelessCount: 3,
      notes: 'Candle set a mattress alight during the power cut. Bedroom and roof lost.',
    },
    steps: [
      'Fire service put it out. One adult treated for smoke.',
      'Family is staying with relatives.',
      CLOSE_EVENT,
    ],
  },
  {
    hoursAgo: 88,
    fields: {
      severity: 3,
      occupancyType: 'public',
      notes: 'Water in the clinic waiting room. The vaccine fridge has no power.',
    },
    steps: [
      'Vaccines taken to the hospital in cool boxes.',
      'Floor pumped and disinfected. Clinic open again.',
      CLOSE_EVENT,
    ],
  },
  {
    hoursAgo: 110,
    fields: {
      type: 'structural_collapse',
      severity: 2,
      occupancyType: 'unoccupied',
      notes: 'Boundary wall of an empty warehouse fell onto the pavement.',
    },
    steps: ['Rubble searched and cleared.', CLOSE_EVENT],
  },
  {
    hoursAgo: 139,
    fields: {
      type: 'storm',
      severity: 3,
      accessCondition: 'open',
      homelessCount: 5,
      notes: 'Wind took half of the sheet roof. Beds and clothes are soaked.',
    },
    steps: [
      'Tarpaulin fitted.',
      'New sheets delivered and fixed. Family back home.',
      { homelessCount: 0 },
      CLOSE_EVENT,
    ],
  },
  {
    hoursAgo: 152,
    fields: {
      type: 'storm',
      severity: 1,
      occupancyType: 'public',
      accessCondition: 'open',
      notes: 'Broken branch hanging over the bus stop.',
    },
    steps: ['Branch cut down and removed.', CLOSE_EVENT],
  },
];
