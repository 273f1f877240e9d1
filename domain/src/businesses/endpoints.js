import { endpoint } from '../api/endpoint.js';
import { pageOf, pageQuery } from '../api/paging.js';
import { deliveryOptionShape } from '../catalog/shapes.js';
import {
  businessChanges,
  businessShape,
  dashboardShape,
  deliveryChanges,
  newBusiness,
} from './schemas.js';

export const listMyBusinesses = endpoint('GET /me/businesses', {
  access: 'user',
  query: pageQuery(),
  reply: pageOf(businessShape),
});

export const getBusiness = endpoint('GET /businesses/:businessId', {
  access: 'viewBusiness',
  reply: businessShape,
});

export const updateBusiness = endpoint('PATCH /businesses/:businessId', {
  access: 'editSettings',
  body: businessChanges,
  reply: businessShape,
});

export const createBusiness = endpoint('POST /businesses', {
  access: 'user',
  creates: true,
  amendedBy: updateBusiness,
  body: newBusiness,
  reply: businessShape,
  status: 201,
});

export const setDeliveryOptions = endpoint('PUT /businesses/:businessId/delivery-options', {
  access: 'editSettings',
  body: deliveryChanges,
  reply: pageOf(deliveryOptionShape),
});

export const deleteBusiness = endpoint('DELETE /businesses/:businessId', {
  access: 'deleteBusiness',
});

export const getDashboard = endpoint('GET /businesses/:businessId/dashboard', {
  access: 'viewBusiness',
  reply: dashboardShape,
});
