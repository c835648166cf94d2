"""Operations that span domains, with their routes and mutation handlers."""
