import type { Translation } from '../../translation.types';
import type en from '../en/devices';

export default {
  title: 'Capteurs cardio',
  subtitle: 'Le pouls en direct ajoute les zones, le TRIMP et les calories à tes séances.',
  pulse: 'Fréquence cardiaque',
  noPulse: 'Pas de pouls',
  connected: 'Connecté · {{bpm}} bpm',
  source: {
    label: 'Source de la fréquence cardiaque',
    none: 'Aucune',
    strap: 'Ceinture cardio',
    watch: 'Montre',
  },
  strap: {
    find: 'Chercher une ceinture',
    another: 'Associer une autre ceinture',
    forget: 'Oublier cette ceinture',
    nearby: 'Ceintures à proximité',
    howTo: 'Humidifie les électrodes et mets d’abord la ceinture : elle s’allume au contact de la peau.',
    connecting: 'Connexion…',
    notFound: 'Aucun signal. Mets-la et reste à proximité.',
    lost: 'Ceinture déconnectée',
    retrying: 'Continue. Reconnexion toutes les {{seconds}} s.',
  },
  watch: {
    waiting: 'Ouvre l’app sur ta montre et touche « Pouls du test seul ».',
    lost: 'Montre déconnectée',
    retrying: 'Continue. Vérifie que l’app tourne sur ta montre.',
    modes:
      'Ouvre l’app sur ta montre. « Entraînement » lance ici une séance de kyorugi. « Pouls du test seul » envoie ton pouls sans jamais en lancer.',
    elsewhere:
      'L’app pour montre demande une Apple Watch et un iPhone. Avec une autre montre, active la diffusion de la fréquence cardiaque et associe-la comme une ceinture.',
    face: {
      workout: 'Séance en cours sur ton téléphone',
      pulseOnly: 'Envoi de ton pouls',
      testRunning: 'Test en cours : pouls seul',
      finished: 'Séance terminée',
    },
  },
  bluetooth: {
    unsupported: 'Le Bluetooth n’est pas disponible ici. Utilise l’app sur téléphone, Chrome ou Edge.',
    off: 'Le Bluetooth est désactivé. Active-le pour connecter ta ceinture.',
    refused: 'L’app n’a pas accès au Bluetooth. Autorise-le dans les réglages pour connecter ta ceinture.',
    pairAgain:
      'Le navigateur oublie la ceinture quand la page se ferme. Cherche-la de nouveau pour la connecter.',
    failed: 'La recherche a échoué. Désactive puis réactive le Bluetooth, et réessaie.',
  },
  widget: { open: 'Ouvre l’app pour le conseil du jour' },
} satisfies Translation<typeof en>;
