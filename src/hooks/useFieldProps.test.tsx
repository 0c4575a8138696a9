import { zodResolver } from '@hookform/resolvers/zod';
import { screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { renderComponent } from '../../test/app/renderComponent';
import { Button } from '../components/common/Button';
import { TextField } from '../components/common/TextField';
import { useFieldProps } from './useFieldProps';

const schema = z.object({ city: z.string().min(1, 'required') });

function CityForm({ onSubmit }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { city: '' },
  });
  const city = useFieldProps(control, 'city', message => `City is ${message}`);
  return (
    <>
      <TextField label="City" {...city} />
      <Button label="Save" onPress={handleSubmit(values => onSubmit(values))} />
    </>
  );
}

describe('useFieldProps', () => {
  it('writes typed text to the form', async () => {
    const onSubmit = jest.fn();
    renderComponent(<CityForm onSubmit={onSubmit} />);
    await userEvent.type(screen.getByLabelText('City'), 'Cali');
    await userEvent.press(screen.getByRole('button', { name: 'Save' }));
    expect(onSubmit).toHaveBeenCalledWith({ city: 'Cali' });
  });

  it('shows the validation error through describeError', async () => {
    renderComponent(<CityForm onSubmit={jest.fn()} />);
    await userEvent.press(screen.getByRole('button', { name: 'Save' }));
    expect(await screen.findByRole('alert')).toHaveTextContent(
      'City is required',
    );
  });
});
