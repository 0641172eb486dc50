import type { Translation } from '../../translation.types';
import type en from '../en/premium';

export default {
  title: 'Premium',
  subtitle: 'Los entrenamientos, tu estado, el test con cámara y las copias siempre son gratis.',
  noPayment: 'Esta versión no cobra nada. Premium se activa al instante y sin coste.',
  benefit: {
    tests: 'Guarda tests y compáralos con tu referencia',
    history: 'Todo tu historial de entrenamiento',
    pdf: 'Informes PDF de sesiones y tests',
    club: 'Club: evalúa y sigue a tus atletas',
  },
  planLabel: 'Plan',
  plan: { monthly: 'Mensual', annual: 'Anual' },
  see: 'Ver Premium',
  start: 'Activar Premium',
  restore: 'Restaurar compra',
  active: 'Premium está activo',
  until: '{{plan}}, hasta el {{date}}',
  neverDeletes: 'Si Premium termina, se ocultan el historial antiguo y el Club. No se elimina nada.',
  lapsed: 'Premium terminó el {{date}}. Todo lo que guardaste sigue en este dispositivo.',
  problem: {
    cancelled: 'Se canceló la compra. Sigues en el plan gratuito.',
    unreachable:
      'La tienda no respondió o rechazó la compra. Sigues en el plan gratuito. Vuelve a intentarlo.',
    nothingToRestore: 'La tienda no tiene ninguna suscripción tuya en vigor.',
  },
  locked: {
    club: {
      title: 'El Club es parte de Premium',
      message: 'Haz el test 3×45 a tus atletas, cada uno con su historial, su referencia y su PDF.',
    },
    history: {
      title: 'El historial antiguo es parte de Premium',
      message:
        'El plan gratuito muestra los últimos {{days}} días. Lo anterior se conserva y sigue contando para tu carga.',
    },
  },
} satisfies Translation<typeof en>;
