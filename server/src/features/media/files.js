import express from 'express';

/** A picture's address is made from its content, so it can be cached for good. */
export const mediaFiles = ({ settings }) =>
  express.static(settings.mediaDir, {
    immutable: true,
    maxAge: '1y',
    index: false,
    redirect: false,
  });
