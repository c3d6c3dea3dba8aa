import { registerApp } from './src/register-app';
import { createProductionServices } from './src/services/production-services';

registerApp(createProductionServices);
