import { summarizeRate } from '../domain/summarizeRate';

describe('summarizeRate', () => {
  it('needs 20 answers', () => {
    expect(summarizeRate([10, 3, 3, 3], [0])).toBeUndefined();
    expect(summarizeRate([10, 4, 3, 3], [0])).toMatchObject({
      sampleSize: 20,
      correctPercent: 50,
    });
  });

  it('counts both choices of a question with two accepted answers', () => {
    expect(summarizeRate([20, 10, 3, 7], [0, 2])?.correctPercent).toBe(58);
  });
});
