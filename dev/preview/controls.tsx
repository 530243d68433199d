import type {Observable} from '../observable';
import {useObservable} from '../useObservable';

interface ControlProps<Value> {
  label: string;
  observable: Observable<Value>;
}

export const Checkbox = ({label, observable}: ControlProps<boolean>) => (
  <label>
    {label}
    <input
      type="checkbox"
      checked={useObservable(observable)}
      onChange={event => observable.set(event.target.checked)}
    />
  </label>
);

interface SelectProps<Value> extends ControlProps<Value> {
  options: readonly Value[];
  formatOption?(value: Value): string;
}

export const Select = <Value,>({
  label,
  observable,
  options,
  formatOption = String,
}: SelectProps<Value>) => (
  <label>
    {label}
    <select
      value={options.indexOf(useObservable(observable))}
      onChange={event =>
        observable.set(options[Number(event.target.value)] as Value)
      }>
      {options.map((option, index) => (
        <option key={index} value={index}>
          {formatOption(option)}
        </option>
      ))}
    </select>
  </label>
);
