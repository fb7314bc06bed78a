import { z } from 'zod';

import type { NumberParameter } from '@/src/patch/parameter';
import { PARAMETERS } from '@/src/patch/parameterTable';
import { getPartialParameter } from '@/src/patch/partialEdits';
import { MAX_PARTIAL_COUNT, MAX_ROUTE_COUNT, PATCH_VERSION, type Patch } from '@/src/patch/patch';
import { getRouteSlot } from '@/src/patch/routes';

const [oscillator] = PARAMETERS.osc;
const [lfo] = PARAMETERS.lfo;
const [delay] = PARAMETERS.delay;
const route = getRouteSlot(0);

function createRangeSchema({ min, max, isInteger }: NumberParameter) {
  return (isInteger ? z.int() : z.number()).min(min).max(max);
}

const oscillatorSchema = z.object({
  enabled: z.boolean(),
  partialCount: z.literal(oscillator.partialCount.options),
  partials: z.array(createRangeSchema(getPartialParameter(0, 0))).length(MAX_PARTIAL_COUNT),
  resolution: z.literal(oscillator.resolution.options),
  level: createRangeSchema(oscillator.level),
  coarse: createRangeSchema(oscillator.coarse),
  fine: createRangeSchema(oscillator.fine),
  env: z.object({
    attackMs: createRangeSchema(oscillator.env.attackMs),
    decayMs: createRangeSchema(oscillator.env.decayMs),
    sustain: createRangeSchema(oscillator.env.sustain),
    releaseMs: createRangeSchema(oscillator.env.releaseMs),
  }),
});

const lfoSchema = z.object({
  shape: z.literal(lfo.shape.options),
  sync: z.boolean(),
  rateHz: createRangeSchema(lfo.rateHz),
  division: z.literal(lfo.division.options),
  retrigger: z.boolean(),
});

const delaySchema = z.object({
  enabled: z.boolean(),
  sync: z.boolean(),
  timeMs: createRangeSchema(delay.timeMs),
  division: z.literal(delay.division.options),
  feedback: createRangeSchema(delay.feedback),
  crossFeedback: createRangeSchema(delay.crossFeedback),
  lpHz: createRangeSchema(delay.lpHz),
  hpHz: createRangeSchema(delay.hpHz),
  mix: createRangeSchema(delay.mix),
});

const routeSchema = z.object({
  id: z.string(),
  source: z.literal(route.source.options),
  destination: z.literal(route.destination.options),
  amount: createRangeSchema(route.amount),
});

export const patchSchema: z.ZodType<Patch> = z.object({
  version: z.literal(PATCH_VERSION),
  osc: z.tuple([oscillatorSchema, oscillatorSchema]),
  noise: z.object({
    mode: z.literal(PARAMETERS.noise.mode.options),
    level: createRangeSchema(PARAMETERS.noise.level),
  }),
  lfo: z.tuple([lfoSchema, lfoSchema]),
  delay: z.tuple([delaySchema, delaySchema]),
  routes: z.array(routeSchema).max(MAX_ROUTE_COUNT),
  voiceMode: z.literal(PARAMETERS.voiceMode.options),
  glideMs: createRangeSchema(PARAMETERS.glideMs),
  velocitySens: createRangeSchema(PARAMETERS.velocitySens),
  masterLevel: createRangeSchema(PARAMETERS.masterLevel),
});
