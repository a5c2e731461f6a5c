import { Logo } from '../components/Logo';
import { PageSkeleton } from './PageSkeleton';
import classes from './Shell.module.css';

export function ShellSkeleton() {
  return (
    <div className={classes.root}>
      <div className={classes.sidebar}>
        <div className={classes.logo}>
          <Logo />
        </div>
      </div>
      <div className={classes.content}>
        <PageSkeleton />
      </div>
    </div>
  );
}
