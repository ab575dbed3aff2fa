export const renderErrors = {};
