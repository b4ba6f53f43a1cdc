import { Injectable } from '@nestjs/common';
import { BehaviorSubject } from 'rxjs';
import * as v from 'valibot';

import { checked } from '../checked';
import { controls, type Controls } from './controls';

@Injectable()
export class ControlsService {
  readonly changes = new BehaviorSubject<Controls>(v.parse(controls, {}));

  get current(): Controls {
    return this.changes.value;
  }

  now(): number {
    return Date.now() + this.current.clockOffsetMs;
  }

  change(changes: Partial<Controls>): void {
    this.changes.next(
      checked(controls).transform({ ...this.current, ...changes }, { type: 'body' }),
    );
  }

  reset(): void {
    this.changes.next(v.parse(controls, {}));
  }
}
