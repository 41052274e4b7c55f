import { seedTask } from './seeds';

export function seedTasks(context, taskCount, fields = {}) {
  return Array.from({ length: taskCount }, (_, index) =>
    seedTask(context, { title: `Task ${index}`, ...fields }),
  );
}
