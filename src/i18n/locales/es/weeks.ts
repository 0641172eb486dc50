import type { Translation } from '../../translation.types';
import type en from '../en/weeks';

export default {
  title: 'Doce semanas',
  chartHint: 'Ajusta para cambiar de semana.',
  kind: { run: 'Carrera', test: 'Tests', imported: 'Otras apps' },
  mark: { test: 'Día de test', competition: 'Competición', unwell: 'Enfermedad o lesión' },
  unwellDays_one: '{{count}} día de baja',
  unwellDays_other: '{{count}} días de baja',
  competitions: 'Competiciones',
  invite: 'Añade una competición para ver la cuenta atrás y planear la puesta a punto.',
  open: 'Tu forma prevista para {{name}}.',
  add: 'Añadir una competición',
  showPast: 'Ver competiciones pasadas',
  name: 'Nombre',
  remove: '¿Eliminar esta competición?',
  today: 'hoy',
  tomorrow: 'mañana',
  inDays: 'en {{count}} días',
  projection: 'Proyección',
  present: 'Con la carga actual',
  presentLoad: '{{load}} por semana, como últimamente',
  taper: 'Con puesta a punto',
  taperLoad: '{{load}} por semana desde el {{from}}',
  soFar: 'Forma hasta hoy',
  chart: 'Forma hasta hoy y proyectada hasta la competición',
  method:
    'Forma de esa mañana si la carga se reparte por igual. No prevé el sueño ni una enfermedad. La zona sombreada es forma fresca.',
  notFresh:
    'Llegar con la forma fresca exigiría casi no entrenar, así que esta puesta a punto reduce tu carga a la mitad.',
  noTaper: 'Llegas con la forma fresca sin reducir la carga.',
  tooEarly: 'Anota una semana de entrenamiento y verás tu forma proyectada hasta este día.',
} satisfies Translation<typeof en>;
