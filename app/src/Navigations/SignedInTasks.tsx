import {Fragment, type ReactElement} from 'react';
import {useAppSelector} from '../redux/hooks';
import {tasks} from '../registry/tasks';
import {isFor} from './routes';

function Task({useTask}: {useTask: () => void}): null {
  useTask();
  return null;
}

export default function SignedInTasks(): ReactElement | null {
  const user = useAppSelector(({session}) =>
    session.signedIn ? session.user : null,
  );
  if (!user) return null;
  return (
    <Fragment key={user.id}>
      {tasks.filter(isFor(user.role)).map(({useTask}, index) => (
        <Task key={index} useTask={useTask} />
      ))}
    </Fragment>
  );
}
