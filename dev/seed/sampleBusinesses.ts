/** The sample network's businesses. All names and numbers are fictional. */
import type { Role } from '@ramal/core';

export interface SampleBusiness {
  name: string;
  contactName: string;
  city: string;
  /** The test login of this role owns the business. */
  loginRole?: Role;
  salesPerDay: number;
  creditLimitMinor?: number;
  /** The state in which the history leaves the business. */
  finalState?: 'requesting' | 'owing' | 'suspended' | 'invited';
}

export interface SampleDistributor extends SampleBusiness {
  shops: SampleBusiness[];
}

export const SAMPLE_ADMIN_NAME = 'Lucía Herrera';

export const SAMPLE_DISTRIBUTORS: SampleDistributor[] = [
  {
    name: 'Recargas del Valle',
    contactName: 'Andrés Gómez',
    city: 'Cali',
    loginRole: 'distributor',
    salesPerDay: 3,
    shops: [
      {
        name: 'Tienda La Esquina',
        contactName: 'Marta Ríos',
        city: 'Cali',
        loginRole: 'seller',
        salesPerDay: 12,
      },
      {
        name: 'Supermercado Alba',
        contactName: 'Alba Castaño',
        city: 'Palmira',
        salesPerDay: 6,
        creditLimitMinor: 200_000,
      },
      {
        name: 'Papelería El Sol',
        contactName: 'Jorge Mina',
        city: 'Cali',
        salesPerDay: 3,
        finalState: 'requesting',
      },
      {
        name: 'Miscelánea Central',
        contactName: 'Diana Ocampo',
        city: 'Yumbo',
        salesPerDay: 3,
        finalState: 'requesting',
      },
      {
        name: 'Droguería San Luis',
        contactName: 'Luis Valencia',
        city: 'Jamundí',
        salesPerDay: 3,
        creditLimitMinor: 50_000,
        finalState: 'owing',
      },
      {
        name: 'Cabinas del Norte',
        contactName: 'Óscar Peña',
        city: 'Buga',
        salesPerDay: 2,
        finalState: 'suspended',
      },
      {
        name: 'Kiosco del Parque',
        contactName: 'Yuli Mosquera',
        city: 'Tuluá',
        salesPerDay: 0,
        finalState: 'invited',
      },
    ],
  },
  {
    name: 'Red Caribe',
    contactName: 'Carolina Díaz',
    city: 'Barranquilla',
    salesPerDay: 0,
    shops: [
      {
        name: 'Variedades La 72',
        contactName: 'Rafael Barrios',
        city: 'Barranquilla',
        salesPerDay: 4,
      },
      {
        name: 'Tienda El Muelle',
        contactName: 'Inés Pacheco',
        city: 'Cartagena',
        salesPerDay: 3,
        creditLimitMinor: 100_000,
      },
    ],
  },
  {
    name: 'Saldo Andino',
    contactName: 'Felipe Rojas',
    city: 'Bogotá',
    salesPerDay: 0,
    shops: [
      {
        name: 'Cigarrería Chapinero',
        contactName: 'Nubia Suárez',
        city: 'Bogotá',
        salesPerDay: 4,
      },
    ],
  },
];
