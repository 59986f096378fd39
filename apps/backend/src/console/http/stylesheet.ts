import {
  fontSizes,
  ICON_STROKE_WIDTH,
  motion,
  palettes,
  radii,
  shadows,
  spacing,
  TONES,
  type ColorName,
} from '@miqdar/design-tokens';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const STYLES_DIRECTORY = join(__dirname, '../styles');

function toKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function declareVariables(prefix: string, tokens: Record<string, string | number>): string[] {
  return Object.entries(tokens).map(
    ([name, value]) =>
      `--${prefix}-${toKebabCase(name)}: ${typeof value === 'number' ? `${value}px` : value};`,
  );
}

function createVariableRule(): string {
  const colors = Object.entries(palettes.light).map(([name, lightColor]) => [
    name,
    `light-dark(${lightColor}, ${palettes.dark[name as ColorName]})`,
  ]);
  return [
    ':root {',
    ...declareVariables('color', Object.fromEntries(colors)),
    ...declareVariables('font-size', fontSizes),
    ...declareVariables('radius', radii),
    ...declareVariables('spacing', spacing),
    ...declareVariables('shadow', shadows),
    `--icon-stroke-width: ${ICON_STROKE_WIDTH};`,
    `--press-scale: ${motion.pressScale};`,
    `--press-duration: ${motion.pressDurationMs}ms;`,
    '}',
  ].join('\n');
}

function createToneRules(): string[] {
  return TONES.map(toKebabCase).map(
    (tone) =>
      `.tone-${tone} { background: var(--color-${tone}-container); color: var(--color-${tone}); }`,
  );
}

/** Joins the design tokens with the named files of STYLES_DIRECTORY. */
export function createStylesheet(fileNames: string[]): string {
  const files = fileNames.map((name) =>
    readFileSync(join(STYLES_DIRECTORY, `${name}.css`), 'utf8'),
  );
  return [createVariableRule(), ...files, ...createToneRules()].join('\n');
}
