import {
  DOMParser,
  onWarningStopParsing,
  ParseError,
  type Element,
} from '@xmldom/xmldom';
import type { Question } from '../../../src/features/question-bank/domain/Question';
import { createQuestionProblems } from '../content/Content';
import {
  createProblems,
  type ContentProblem,
  type Violation,
} from '../content/ContentProblem';
import { checkGlyphs } from './checkGlyphs';

const VIEW_BOX_PATTERN = /^0 0 320 [1-9]\d*(\.\d+)?$/;

const ROOT_ATTRIBUTES = ['xmlns', 'viewBox'];
const TEXT_ATTRIBUTES = ['x', 'y', 'dx', 'dy'];
const GEOMETRY_ATTRIBUTES = new Map([
  ['g', []],
  ['path', ['d']],
  ['line', ['x1', 'y1', 'x2', 'y2']],
  ['polyline', ['points']],
  ['polygon', ['points']],
  ['rect', ['x', 'y', 'width', 'height', 'rx', 'ry']],
  ['circle', ['cx', 'cy', 'r']],
  ['ellipse', ['cx', 'cy', 'rx', 'ry']],
  ['text', TEXT_ATTRIBUTES],
  ['tspan', TEXT_ATTRIBUTES],
]);

// font-family is excluded because the app sets the bundled font.
const PRESENTATION_ATTRIBUTES = [
  'fill',
  'fill-opacity',
  'fill-rule',
  'font-size',
  'font-weight',
  'opacity',
  'stroke',
  'stroke-dasharray',
  'stroke-dashoffset',
  'stroke-linecap',
  'stroke-linejoin',
  'stroke-miterlimit',
  'stroke-opacity',
  'stroke-width',
  'text-anchor',
  'transform',
];

function* checkElement(
  element: Element,
  ownAttributes = GEOMETRY_ATTRIBUTES.get(element.tagName),
): Iterable<Violation> {
  const location = `line ${element.lineNumber}`;
  if (!ownAttributes) {
    const names = [...GEOMETRY_ATTRIBUTES.keys()].join(', ');
    yield [location, `element <${element.tagName}> is not one of ${names}`];
    return;
  }
  const allowedNames = [...ownAttributes, ...PRESENTATION_ATTRIBUTES];
  for (const { name } of element.attributes) {
    if (!allowedNames.includes(name)) {
      yield [
        location,
        `attribute "${name}" is not allowed on <${element.tagName}>`,
      ];
    }
  }
  if (element.tagName === 'text') {
    yield* checkGlyphs(location, element.textContent ?? '');
  }
  for (const child of element.children) {
    yield* checkElement(child);
  }
}

function* checkSvg(source: string): Iterable<Violation> {
  let root: Element | null;
  try {
    root = new DOMParser({ onError: onWarningStopParsing }).parseFromString(
      source,
      'image/svg+xml',
    ).documentElement;
  } catch (error) {
    if (!(error instanceof ParseError)) {
      throw error;
    }
    yield ['', `invalid XML: ${error.message}`];
    return;
  }
  if (root?.tagName !== 'svg') {
    yield ['', 'the root element must be <svg>'];
    return;
  }
  const viewBox = root.getAttribute('viewBox') ?? '';
  if (!VIEW_BOX_PATTERN.test(viewBox)) {
    yield ['viewBox', `is "${viewBox}", expected "0 0 320 <height>"`];
  }
  yield* checkElement(root, ROOT_ATTRIBUTES);
}

export function checkFigures(
  figures: Record<string, string>,
  questions: readonly Question[],
): ContentProblem[] {
  const missingFileProblems = questions
    .filter(({ imagePath }) => imagePath && !Object.hasOwn(figures, imagePath))
    .flatMap(question =>
      createQuestionProblems(question, [
        ['imagePath', `figure "${question.imagePath}" does not exist`],
      ]),
    );
  const fileProblems = Object.entries(figures).flatMap(([file, source]) => {
    const question = questions.find(({ imagePath }) => imagePath === file);
    return question
      ? createProblems({ file, questionId: question.id }, checkSvg(source))
      : [{ file, cause: 'no question uses this figure' }];
  });
  return [...missingFileProblems, ...fileProblems];
}
