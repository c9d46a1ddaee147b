import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { compileModule } from './compileModule';

const BRUSH_SOURCE = "export const brush = { width: 2, color: 'red' };";
const directory = mkdtempSync(join(tmpdir(), 'compile-module-'));

function compileWithBrush(brushSource: string): string {
  writeFileSync(join(directory, 'brush.ts'), brushSource);
  writeFileSync(join(directory, 'technique.ts'), "export { brush } from './brush';");
  return compileModule(join(directory, 'technique.ts'));
}

afterAll(() => rmSync(directory, { recursive: true }));

it('ignores comments, formatting and types', () => {
  const reformatted =
    '/** A brush. */\nexport const brush: object = {\n  // Pixels.\n  width: 2,\n  color: "red",\n}';
  expect(compileWithBrush(reformatted)).toBe(compileWithBrush(BRUSH_SOURCE));
});

it('changes when a value in an imported module changes', () => {
  expect(compileWithBrush(BRUSH_SOURCE.replace('2', '3'))).not.toBe(compileWithBrush(BRUSH_SOURCE));
});
