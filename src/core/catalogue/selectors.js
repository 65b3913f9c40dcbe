export const selectCatalogueSearch = state => state.catalogue
