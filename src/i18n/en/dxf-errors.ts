export const dxfErrors = { "dxf-unreadable": "This file is not a DXF drawing" };
