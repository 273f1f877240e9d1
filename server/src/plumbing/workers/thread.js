import { Problem } from '@lukluk/domain/api/problem';

/** A thread loads only the modules of the work that it is given. */
export default async function runTask({ module, task, input }) {
  try {
    const tasks = await import(module);
    return { result: await tasks[task](input) };
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    // Thrown across threads, a Problem would lose its class and its fields.
    return { problem: { ...error, message: error.message } };
  }
}
